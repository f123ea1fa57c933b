import {createSharing} from '@adapters/createSharing';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {ANDROID_14, IOS_18} from './support/platforms';

const CSV_EXPORT = {fileName: 'Code 03:12', csv: 'a,b'};

/** The part of expo-file-system that the adapter uses, over a map of URI to content. */
function createFileSystem(files) {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map(segment => segment.uri ?? segment).join('/');
    }
    getUris() {
      return [...files.keys()].filter(uri => uri.startsWith(this.uri));
    }
    get exists() {
      return this.getUris().length > 0;
    }
    create() {}
    delete() {
      this.getUris().forEach(uri => files.delete(uri));
    }
    write(content) {
      files.set(this.uri, content);
    }
    async move(destination) {
      destination.write(files.get(this.uri));
      this.delete();
    }
  }
  return {Directory: Entry, File: Entry, Paths: {cache: 'cache'}};
}

function createHarness(platform, files = new Map()) {
  const clock = createFakeClock(0);
  const sharedContents = [];
  let idCount = 0;
  const share = {
    open: jest.fn(async ({url, message}) =>
      sharedContents.push(files.get(url) ?? message),
    ),
  };
  const print = {
    async printToFileAsync({html, width, height}) {
      files.set('cache/Print/1.pdf', `${width}x${height} ${html}`);
      return {uri: 'cache/Print/1.pdf'};
    },
  };
  const sharing = createSharing({
    share,
    print,
    clock,
    platform,
    fileSystem: createFileSystem(files),
    createId: () => `id${++idCount}`,
  });
  return {sharing, share, sharedContents, files, clock};
}

test('does not treat a cancelled share sheet as a failure', async () => {
  const {sharing, share} = createHarness(IOS_18);
  await sharing.shareText({title: 'Code', text: 'Summary'});
  await sharing.shareCsv(CSV_EXPORT);

  expect(
    share.open.mock.calls.map(([options]) => options.failOnCancel),
  ).toEqual([false, false]);
});

test.each(['Code 03:12', 'Code 03:12.csv'])(
  'shares "%s" under a valid file name',
  async fileName => {
    const {sharing, share} = createHarness(IOS_18);
    await sharing.shareCsv({...CSV_EXPORT, fileName});

    expect(share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'cache/exports/id1/Code 03-12.csv',
        type: 'text/csv',
      }),
    );
  },
);

test('shares a US Letter PDF and then removes it on iOS', async () => {
  const {sharing, sharedContents, files} = createHarness(IOS_18);
  await sharing.sharePdf({fileName: 'Code', html: '<p>Log</p>'});

  expect(sharedContents).toEqual(['612x792 <p>Log</p>']);
  expect(files.size).toBe(0);
});

test('keeps the file for the Android receiver before removing it', async () => {
  const {sharing, files, clock} = createHarness(ANDROID_14);
  await sharing.shareCsv(CSV_EXPORT);
  expect(files.size).toBe(1);

  clock.advance(5 * 60_000);
  expect(files.size).toBe(0);
});

test('removes the file and rejects when sharing fails', async () => {
  const {sharing, share, files} = createHarness(ANDROID_14);
  share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareCsv(CSV_EXPORT)).rejects.toThrow('not_available');
  expect(files.size).toBe(0);
});

test('removes the exports of a previous launch', () => {
  const uris = [
    'cache/exports/id9/Code.csv',
    'cache/Print/2.pdf',
    'cache/other',
  ];
  const {files} = createHarness(
    ANDROID_14,
    new Map(uris.map(uri => [uri, ''])),
  );

  expect([...files.keys()]).toEqual(['cache/other']);
});

test('shares text that is too long for an Android intent as a file', async () => {
  const {sharing, share} = createHarness(ANDROID_14);
  await sharing.shareText({title: 'Code', text: 'x'.repeat(200_000)});

  expect(share.open.mock.calls[0][0].url).toBe('cache/exports/id1/Code.txt');
});
