import type { Photos } from '@/services/photos';

export class FakePhotos implements Photos {
  /** What the user chooses in the picker. */
  selectedUris = ['file:///cache/photo.heic'];
  readonly deleteTemporaryFile = jest.fn();

  async pickPhotos(maxCount: number) {
    return this.selectedUris.slice(0, maxCount);
  }

  async convertToJpeg(sourceUri: string) {
    return `${sourceUri}.jpg`;
  }
}
