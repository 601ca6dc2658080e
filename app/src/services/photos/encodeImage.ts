import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getResizeTarget, type ImageEncoding } from './importRules';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.82 },
  png: { format: SaveFormat.PNG },
};

/** Decodes the image at `uri` and saves its upright pixels, without metadata. Returns the new file's URI. */
export async function encodeImage(uri: string, { format, maxSidePixels }: ImageEncoding): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Measured after rendering: a picker's dimensions can be 0, or precede the EXIF rotation.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const resizeTarget = getResizeTarget(image, maxSidePixels);
    if (resizeTarget) {
      image = await context.resize(resizeTarget).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync(SAVE_OPTIONS[format])).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
