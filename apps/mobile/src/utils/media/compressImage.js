import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

/** Re-encodes `source` as a JPEG of at most `maxSide`, without EXIF. Returns `{ uri, width, height }`. */
export async function compressImage(source, maxSide) {
  const context = ImageManipulator.manipulate(source);
  let original;
  let resized;
  try {
    // The decoded size is upright, whereas the picker's can ignore the EXIF orientation.
    original = await context.renderAsync();
    const longSide = original.width >= original.height ? "width" : "height";
    if (original[longSide] > maxSide) {
      resized = await context.resize({ [longSide]: maxSide }).renderAsync();
    }
    return await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    // Fifty decoded photos would exhaust memory before garbage collection frees them.
    [resized, original, context].forEach((nativeObject) =>
      nativeObject?.release(),
    );
  }
}
