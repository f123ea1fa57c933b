import fs from 'node:fs';
import path from 'node:path';
import {FONTS} from '@styles/tokens';
import {
  PROJECT_ROOT,
  readPlist,
  readProjectFile,
} from '../../dev/checks/nativeFiles';

const readBytes = filePath =>
  fs.readFileSync(path.join(PROJECT_ROOT, filePath));

describe.each(Object.values(FONTS).map(family => `${family}.ttf`))(
  '%s',
  fileName => {
    test('is linked on iOS', () => {
      expect(readPlist('ios/Resuscribe/Info.plist').UIAppFonts).toContain(
        fileName,
      );
      expect(
        readProjectFile('ios/Resuscribe.xcodeproj/project.pbxproj'),
      ).toContain(`${fileName} in Resources`);
    });

    test('is copied to Android', () => {
      const copy = readBytes(`android/app/src/main/assets/fonts/${fileName}`);

      expect(copy.equals(readBytes(`src/assets/fonts/${fileName}`))).toBe(true);
    });
  },
);

test('the metronome beats 110 times a minute, also across its loop boundary', () => {
  const wav = readBytes('src/assets/sounds/metronome.wav');
  const sampleRateHz = wav.readUInt32LE(24);
  const samples = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);
  const onsetIndexes = [];
  [...samples, ...samples].forEach((sample, index) => {
    if (
      sample !== 0 &&
      index - (onsetIndexes.at(-1) ?? -Infinity) > sampleRateHz / 4
    ) {
      onsetIndexes.push(index);
    }
  });
  const ratesPerMin = onsetIndexes
    .slice(1)
    .map((onsetIndex, index) =>
      ((60 * sampleRateHz) / (onsetIndex - onsetIndexes[index])).toFixed(1),
    );

  expect(new Set(ratesPerMin)).toEqual(new Set(['110.0']));
});
