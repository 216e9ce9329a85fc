import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { FileWriter } from '@/services/sharing';

const TEXT_CHUNK_SIZE_BYTES = 64 * 1024;
const TEXT_COMPRESSION_LEVEL = 3;

type ChunkReader = (onChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>;

/** Streams a ZIP archive to `output`, one file at a time. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = [];
  // The callback only collects, because fflate would catch an exception of `output`.
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.outputChunks.push(chunk);
  });

  constructor(private readonly output: FileWriter) {}

  /**
   * Adds an already compressed file. It uses level 0 instead of the "stored" method, which some
   * readers refuse in a streamed archive.
   */
  addBinaryFile(path: string, readChunks: ChunkReader): Promise<void> {
    return this.addFile(new ZipDeflate(path, { level: 0 }), readChunks);
  }

  addTextFile(path: string, text: string): Promise<void> {
    const bytes = strToU8(text);
    return this.addFile(
      new ZipDeflate(path, { level: TEXT_COMPRESSION_LEVEL }),
      async (onChunk) => {
        for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_SIZE_BYTES) {
          await onChunk(bytes.subarray(offset, offset + TEXT_CHUNK_SIZE_BYTES));
        }
      },
    );
  }

  finishArchive(): void {
    this.zip.end();
    this.flushOutput();
  }

  private async addFile(file: ZipDeflate, readChunks: ChunkReader): Promise<void> {
    this.zip.add(file);
    await readChunks(async (chunk) => {
      file.push(chunk);
      this.flushOutput();
      // File access and compression are synchronous, so yield to rendering and touch events.
      await new Promise((resolve) => setTimeout(resolve));
    });
    file.push(new Uint8Array(), true);
    this.flushOutput();
  }

  private flushOutput(): void {
    for (const chunk of this.outputChunks.splice(0)) this.output.writeBytes(chunk);
  }
}
