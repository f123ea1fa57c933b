import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoPrint from 'expo-print';
import type Share from 'react-native-share';
import {MINUTE_MS} from '@helpers/timeUnits';
import type {Clock} from '@services/Clock';
import type {Sharing} from '@services/Sharing';
import type {DevicePlatform} from './DevicePlatform';

/** Android resolves a share when a receiver is chosen, before it reads the file. */
const ANDROID_RETENTION_MS = 5 * MINUTE_MS;
/** An Android intent must fit a 1 MB Binder buffer; longer text is shared as a file. */
const MAX_INTENT_TEXT_LENGTH = 100_000;
/** US Letter in points. Without `textZoom`, Android scales the text by the system font size. */
const PRINT_OPTIONS = {width: 612, height: 792, textZoom: 100};

/** Inside the cache directory, which react-native-share's FileProvider exposes. */
const EXPORT_DIRECTORY_NAME = 'exports';
const EXPO_PRINT_DIRECTORY_NAME = 'Print';

const MIME_TYPES = {txt: 'text/plain', csv: 'text/csv', pdf: 'application/pdf'};
type Extension = keyof typeof MIME_TYPES;

type Dependencies = {
  share: typeof Share;
  print: typeof ExpoPrint;
  fileSystem: typeof ExpoFileSystem;
  clock: Clock;
  createId: () => string;
  platform: DevicePlatform;
};

function normalizeFileName(fileName: string, extension: Extension): string {
  const safeName = fileName.replace(/[\\/:*?"<>|%#]/g, '-');
  return safeName.endsWith(`.${extension}`)
    ? safeName
    : `${safeName}.${extension}`;
}

function removeDirectory(directory: ExpoFileSystem.Directory) {
  try {
    if (directory.exists) {
      directory.delete();
    }
  } catch {
    // The next launch retries the removal.
  }
}

export function createSharing({
  share,
  print,
  fileSystem,
  clock,
  createId,
  platform,
}: Dependencies): Sharing {
  const {Directory, File, Paths} = fileSystem;
  const isAndroid = platform.os === 'android';

  // The previous process may have ended before it removed its files.
  removeDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  removeDirectory(new Directory(Paths.cache, EXPO_PRINT_DIRECTORY_NAME));

  async function shareFile(
    fileName: string,
    extension: Extension,
    writeFile: (file: ExpoFileSystem.File) => void | Promise<void>,
  ) {
    // A directory per export keeps one that is still being read from being overwritten.
    const directory = new Directory(
      Paths.cache,
      EXPORT_DIRECTORY_NAME,
      createId(),
    );
    try {
      directory.create({intermediates: true});
      const file = new File(directory, normalizeFileName(fileName, extension));
      await writeFile(file);
      await share.open({
        url: file.uri,
        type: MIME_TYPES[extension],
        failOnCancel: false,
      });
    } catch (error) {
      removeDirectory(directory);
      throw error;
    }
    if (isAndroid) {
      clock.startTimer(ANDROID_RETENTION_MS, () => removeDirectory(directory));
    } else {
      removeDirectory(directory);
    }
  }

  return {
    async shareText({title, text}) {
      if (isAndroid && text.length > MAX_INTENT_TEXT_LENGTH) {
        await shareFile(title, 'txt', file => file.write(text));
      } else {
        await share.open({
          title,
          subject: title,
          message: text,
          failOnCancel: false,
        });
      }
    },
    shareCsv: ({fileName, csv}) =>
      shareFile(fileName, 'csv', file => file.write(csv)),
    sharePdf: ({fileName, html}) =>
      shareFile(fileName, 'pdf', async file => {
        const {uri} = await print.printToFileAsync({html, ...PRINT_OPTIONS});
        await new File(uri).move(file);
      }),
  };
}
