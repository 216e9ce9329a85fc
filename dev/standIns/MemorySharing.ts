import type { FileWriter, Sharing } from '@/services/sharing';

type Chunks = Uint8Array<ArrayBuffer>[];

/** Keeps archives in memory, and passes a shared one to `onShare`. */
export class MemorySharing implements Sharing {
  readonly archives = new Map<string, Chunks>();

  constructor(readonly onShare: (fileName: string, chunks: Chunks) => void) {}

  createArchive(fileName: string): FileWriter {
    const chunks: Chunks = [];
    return {
      writeBytes: (bytes) => chunks.push(new Uint8Array(bytes)),
      close: () => this.archives.set(fileName, chunks),
    };
  }

  shareArchive(fileName: string): Promise<void> {
    const chunks = this.archives.get(fileName);
    if (!chunks) return Promise.reject(new Error(`There is no archive named ${fileName}.`));
    this.onShare(fileName, chunks);
    return Promise.resolve();
  }

  deleteArchives(): void {
    this.archives.clear();
  }
}
