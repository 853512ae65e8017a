import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitImageSize } from '@/rules/imageSize';

import { rethrowAsUnreadableImage } from '../unreadableImage';
import type { ScaledImage, ScalingOptions } from './types';

/**
 * Re-encodes the temporary image at `uri` upright and without metadata, then deletes it: the
 * camera's and the picker's copies are full size and can hold a location.
 */
export async function scaleImage(uri: string, options: ScalingOptions): Promise<ScaledImage> {
  const { maxDimension, mimeType, quality } = options;
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds 50 MB or more of native memory, too much to leave to the collector.
  const nativeObjects: { release(): void }[] = [context];
  const temporaryFiles = [new File(uri)];
  try {
    const original = await context.renderAsync().catch(rethrowAsUnreadableImage);
    nativeObjects.push(original);
    const scaled = await context.resize(fitImageSize(original, maxDimension)).renderAsync();
    nativeObjects.push(scaled);

    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await scaled.saveAsync({ format, compress: quality });
    const savedFile = new File(saved.uri);
    temporaryFiles.push(savedFile);
    return { bytes: await savedFile.bytes(), mimeType, width: saved.width, height: saved.height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
    for (const file of temporaryFiles) if (file.exists) file.delete();
  }
}
