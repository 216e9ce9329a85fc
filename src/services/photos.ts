import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Every URI here is that of a temporary file. */
export interface Photos {
  /** Opens the system picker. Resolves to copies of the chosen photos; none if it is cancelled. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Writes an upright, downscaled JPEG. It is encoded from pixels, so it has no source metadata. */
  convertToJpeg(sourceUri: string): Promise<string>;
  deleteTemporaryFile(uri: string): void;
}

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

export const devicePhotos: Photos = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's fallback picker ignores `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },

  async convertToJpeg(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    // The first render applies the EXIF orientation, which decides the longer edge.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const resized = await context.renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds tens of megabytes until it is released.
    for (const nativeObject of [resized, original, context]) nativeObject.release();
    return uri;
  },

  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
