import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotos } from '../photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  { width: 4032, height: 3024, expectedResizes: [[{ width: 2048 }]] },
  { width: 3024, height: 4032, expectedResizes: [[{ height: 2048 }]] },
  { width: 800, height: 600, expectedResizes: [] },
])('re-encodes a $width x $height photo within 2048 px', async ({ expectedResizes, ...size }) => {
  const image = { ...size, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: 'jpeg' })) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);

  await devicePhotos.convertToJpeg('photo.heic');

  expect(context.resize.mock.calls).toEqual(expectedResizes);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('picks nothing when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotos.pickPhotos(4)).toEqual([]);
});
