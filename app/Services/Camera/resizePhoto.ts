import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a new, upright JPEG. It is encoded from the pixels, so it has no EXIF data. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const bounds = { maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS };
  const image = await ImageManipulator.manipulate(sourceUri, bounds).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
