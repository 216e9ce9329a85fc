import { devicePhotos, type Photos } from '@/services/photos';

export const browserPhotos: Photos = {
  ...devicePhotos,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
