import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => deviceSharing.deleteArchives());

function writeArchive(...chunks: number[][]) {
  const writer = deviceSharing.createArchive('journal.zip');
  for (const chunk of chunks) writer.writeBytes(Uint8Array.from(chunk));
  writer.close();
  return new File(Paths.cache, 'exports', 'journal.zip');
}

it('appends each chunk to a file in the cache', async () => {
  const file = writeArchive([1, 2], [3]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

it('shares the file as a ZIP archive', async () => {
  const file = writeArchive([1]);

  await deviceSharing.shareArchive('journal.zip');

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

it('deletes the archives', () => {
  const file = writeArchive([1]);

  deviceSharing.deleteArchives();

  expect(file.exists).toBe(false);
});
