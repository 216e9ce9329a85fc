import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deviceFiles } from '../files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

afterEach(() => deviceFiles.eraseAll());

function createRecording() {
  const file = new File(Paths.cache, 'ExpoAudio', 'recording.m4a');
  file.create({ intermediates: true });
  file.write(new Uint8Array(3));
  return file.uri;
}

it('moves a capture from the cache to the document directory', async () => {
  const sourceUri = createRecording();

  const sizeBytes = await deviceFiles.importFile(sourceUri, 'media/note.m4a');

  expect(sizeBytes).toBe(3);
  expect(await deviceFiles.getUri('media/note.m4a')).toContain(Paths.document.uri);
  expect(new File(sourceUri).exists).toBe(false);
});

it('deletes a temporary file', async () => {
  const uri = createRecording();

  await deviceFiles.deleteTemporaryFile(uri);

  expect(new File(uri).exists).toBe(false);
});

it('leaves no partial file after a write', async () => {
  await deviceFiles.writeFile('media/photo.jpg', new Uint8Array(3));

  expect(await deviceFiles.listFiles('media')).toEqual(['photo.jpg']);
});

it('reads a large file in bounded chunks', async () => {
  await deviceFiles.writeFile('media/photo.jpg', new Uint8Array(300_000));
  const chunkLengths: number[] = [];

  await deviceFiles.readChunks('media/photo.jpg', (chunk) => chunkLengths.push(chunk.length));

  expect(chunkLengths).toEqual([262_144, 37_856]);
});

it('erases stored files, temporary captures and the image cache', async () => {
  const recordingUri = createRecording();
  await deviceFiles.writeFile('media/photo.jpg', new Uint8Array(3));
  jest.mocked(Image.clearDiskCache).mockClear();

  await deviceFiles.eraseAll();

  expect(await deviceFiles.getUri('media/photo.jpg')).toBeNull();
  expect(new File(recordingUri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
