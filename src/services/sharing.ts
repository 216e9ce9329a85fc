import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Hands ZIP archives to other apps. The archives are written to the cache. */
export interface Sharing {
  /** Creates an empty file, replacing one of the same name. */
  createArchive(fileName: string): FileWriter;
  /** Opens the share sheet. On Android it can resolve before the receiver has read the file. */
  shareArchive(fileName: string): Promise<void>;
  deleteArchives(): void;
}

const DIRECTORY_NAME = 'exports';

export const deviceSharing: Sharing = {
  createArchive(fileName) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  },

  shareArchive: (fileName) =>
    shareAsync(new File(Paths.cache, DIRECTORY_NAME, fileName).uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),

  deleteArchives() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
