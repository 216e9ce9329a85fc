import type { FileStore } from '@/services/files';

const CACHE_NAME = 'files';

const objectUrls = new Map<string, string>();

async function findBlob(path: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  return response?.blob();
}

async function getBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
  objectUrls.delete(path);
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export const browserFiles: FileStore = {
  async importFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await writeBlob(path, blob);
    return blob.size;
  },

  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes])),

  async getUri(path) {
    const blob = await findBlob(path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },

  async readChunks(path, onChunk) {
    await onChunk(new Uint8Array(await (await getBlob(path)).arrayBuffer()));
  },

  createFormPart: getBlob,

  async listFiles(directory) {
    const prefix = `/${directory}/`;
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests
      .map((request) => new URL(request.url).pathname)
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  },

  async deleteFile(path) {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },

  deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },

  async eraseAll() {
    await caches.delete(CACHE_NAME);
  },
};
