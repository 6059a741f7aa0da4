import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { COUPLE_ASPECT_RATIO } from "#utils/avatar/renderAvatar";

const IMAGE_HEIGHT = 350;

/** Resolves to the couple's `svg` as a base64 PNG, since an iOS widget cannot draw SVG. */
export async function rasterizeSvg(svg) {
  // expo-image turns a vector into a bitmap only when given a maximum size.
  const bitmap = await Image.loadAsync(
    `data:image/svg+xml;base64,${btoa(svg)}`,
    {
      maxWidth: Math.round(IMAGE_HEIGHT * COUPLE_ASPECT_RATIO),
      maxHeight: IMAGE_HEIGHT,
    },
  );
  const context = ImageManipulator.manipulate(bitmap);
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.PNG,
    base64: true,
  });
  [bitmap, context, image].forEach((nativeObject) => nativeObject.release());
  return base64;
}
