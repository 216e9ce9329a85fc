import { MemorySharing } from '../standIns/MemorySharing';

/** Shares an archive as a download. */
export const browserSharing = new MemorySharing((fileName, chunks) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
  link.download = fileName;
  link.click();
});
