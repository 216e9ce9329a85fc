import type { FileStore } from '@/services/files';

const URI_PREFIX = 'file:///documents/';

export class MemoryFiles implements FileStore {
  readonly contents = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly deleteTemporaryFile = jest.fn(async () => {});
  isFull = false;

  /** The imported file's content is the text of `sourceUri`. */
  async importFile(sourceUri: string, path: string) {
    await this.writeFile(path, Uint8Array.from(Buffer.from(sourceUri)));
    return sourceUri.length;
  }

  async writeFile(path: string, bytes: Uint8Array<ArrayBuffer>) {
    if (this.isFull) throw new Error('The disk is full.');
    this.contents.set(path, bytes);
  }

  async getUri(path: string) {
    return this.contents.has(path) ? URI_PREFIX + path : null;
  }

  async readChunks(path: string, onChunk: (chunk: Uint8Array) => unknown) {
    await onChunk(this.getBytes(path));
  }

  async createFormPart(path: string, type: string) {
    return new Blob([this.getBytes(path)], { type });
  }

  async listFiles(directory: string) {
    return [...this.contents.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  }

  async deleteFile(path: string) {
    this.contents.delete(path);
  }

  async eraseAll() {
    this.contents.clear();
  }

  private getBytes(path: string) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  }
}
