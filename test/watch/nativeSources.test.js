// What a syntax check cannot see: the native sources agree with the rest of the project.
import fs from 'node:fs';
import path from 'node:path';
import {stateMessageSchema, syncRequestSchema} from '@modules/watch/types';
import {COLORS} from '@styles/tokens';
import {PROJECT_ROOT, readProjectFile} from '../../dev/checks/nativeFiles';

const SWIFT_DIRECTORY = 'ios/ResuscribeWatch';
const KOTLIN_DIRECTORY = 'android/wear/src/main/java/com/resuscribe/wear';
const WEAR_RESOURCES = 'android/wear/src/main/res';
const MODULE_DIRECTORY = 'modules/watch-link/android/src/main';
const PHONE_SESSION = `${MODULE_DIRECTORY}/java/com/resuscribe/watchlink/WatchSession.kt`;

const listFiles = directory =>
  fs.readdirSync(path.join(PROJECT_ROOT, directory));
const readKotlinSources = () =>
  listFiles(KOTLIN_DIRECTORY)
    .map(name => readProjectFile(`${KOTLIN_DIRECTORY}/${name}`))
    .join('\n');
const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe.each([
  [`${SWIFT_DIRECTORY}/Messages.swift`, /struct (\w+):.*?\n}/gs],
  [`${KOTLIN_DIRECTORY}/Messages.kt`, /data class (\w+)\(.*?\)/gs],
])('%s', (filePath, declarationPattern) => {
  const declarations = [
    ...readProjectFile(filePath).matchAll(declarationPattern),
  ];

  test.each([
    ['SyncRequest', syncRequestSchema],
    ['WatchEvent', syncRequestSchema.shape.events.element],
    ['StateMessage', stateMessageSchema],
    ['CodeSnapshot', stateMessageSchema.shape.code.unwrap()],
  ])('declares the fields of %s', (typeName, schema) => {
    const [declaration] = declarations.find(match => match[1] === typeName);
    expect(findMatches(declaration, /\b(?:let|val) (\w+)/g)).toEqual(
      Object.keys(schema.shape),
    );
  });
});

test.each([
  `${SWIFT_DIRECTORY}/Palette.swift`,
  `${KOTLIN_DIRECTORY}/Palette.kt`,
])('%s has the dark tokens', filePath => {
  const colors = [
    ...readProjectFile(filePath).matchAll(/(\w+) = \w+\(0x\w*?(\w{6})\)/g),
  ].map(([, name, hex]) => [name, `#${hex}`]);
  expect(colors).not.toHaveLength(0);
  expect(COLORS.dark).toMatchObject(Object.fromEntries(colors));
});

test('every Swift file is compiled by the watch target', () => {
  const project = readProjectFile('ios/Resuscribe.xcodeproj/project.pbxproj');
  const uncompiledNames = listFiles(SWIFT_DIRECTORY).filter(
    name => name.endsWith('.swift') && !project.includes(`${name} in Sources`),
  );
  expect(uncompiledNames).toEqual([]);
});

test('the Wear OS app defines exactly the strings that it uses', () => {
  const strings = readProjectFile(`${WEAR_RESOURCES}/values/strings.xml`);
  const usedNames = findMatches(readKotlinSources(), /R\.string\.(\w+)/g);
  expect(new Set(findMatches(strings, /name="(\w+)"/g))).toEqual(
    new Set(['app_name', ...usedNames]),
  );
});

test.each([
  [PHONE_SESSION, WEAR_RESOURCES],
  [`${KOTLIN_DIRECTORY}/PhoneSession.kt`, `${MODULE_DIRECTORY}/res`],
])('%s looks up the capability that its peer declares', (filePath, peer) => {
  const [capability] = findMatches(
    readProjectFile(filePath),
    /_CAPABILITY = "(\w+)"/g,
  );
  expect(readProjectFile(`${peer}/values/wear.xml`)).toContain(
    `<item>${capability}</item>`,
  );
});

test('the Android apps use no Data Layer client that stores data in the cloud', () => {
  const sources = readKotlinSources() + readProjectFile(PHONE_SESSION);
  expect(new Set(findMatches(sources, /Wearable\.get(\w+)/g))).toEqual(
    new Set(['CapabilityClient', 'MessageClient']),
  );
});
