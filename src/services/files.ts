import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The app's private files. Paths are relative, because iOS moves the container between versions. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `path`, and resolves to its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** An interrupted write leaves no file at `path`. */
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A URI for an image view or a player, or `null` if there is no file at `path`. */
  getUri(path: string): Promise<string | null>;
  /** Passes the content to `onChunk` in order, awaiting each call. */
  readChunks(path: string, onChunk: (chunk: Uint8Array) => unknown): Promise<void>;
  /** The value that uploads the file when appended to a `FormData`. */
  createFormPart(path: string, mimeType: string): Promise<Blob>;
  /** The names of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing if there is no file at `path`. */
  deleteFile(path: string): Promise<void>;
  /** Deletes a temporary file that will not be imported. Does nothing if `uri` has no file. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every stored file, the temporary photos and recordings, and the image caches. */
  eraseAll(): Promise<void>;
}

const ROOT_DIRECTORY = 'files';
const CHUNK_SIZE_BYTES = 256 * 1024;
/** The subdirectories of the cache that expo-audio, expo-camera and the image modules write to. */
const CAPTURE_DIRECTORIES = ['Audio', 'ExpoAudio', 'Camera', 'ImageManipulator', 'ImagePicker'];

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Turns an exception of expo-file-system's synchronous API into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const deviceFiles: FileStore = {
  async importFile(sourceUri, path) {
    const file = prepareFile(path);
    await new File(sourceUri).move(file);
    return file.size;
  },

  async writeFile(path, bytes) {
    const partialFile = prepareFile(`${path}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    await partialFile.move(getFile(path), { overwrite: true });
  },

  getUri: (path) =>
    runAsync(() => {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    }),

  async readChunks(path, onChunk) {
    const file = getFile(path);
    const { size } = file;
    const handle = file.open(FileMode.ReadOnly);
    try {
      for (let offset = 0; offset < size; offset += CHUNK_SIZE_BYTES) {
        await onChunk(handle.readBytes(Math.min(CHUNK_SIZE_BYTES, size - offset)));
      }
    } finally {
      handle.close();
    }
  },

  createFormPart: (path, type) =>
    runAsync(() => {
      const { uri, name } = getFile(path);
      // React Native's FormData takes this object for a file, which the DOM types do not declare.
      return { uri, name, type } as unknown as Blob;
    }),

  listFiles: (path) =>
    runAsync(() => {
      const directory = new Directory(Paths.document, ROOT_DIRECTORY, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),

  deleteFile: (path) => runAsync(() => deleteIfExists(getFile(path))),

  deleteTemporaryFile: (uri) => runAsync(() => deleteIfExists(new File(uri))),

  async eraseAll() {
    deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY));
    for (const name of CAPTURE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
