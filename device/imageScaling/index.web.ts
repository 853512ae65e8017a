import { fitImageSize } from '@/rules/imageSize';

import { rethrowAsUnreadableImage } from '../unreadableImage';
import type { ScaledImage, ScalingOptions } from './types';

/**
 * Draws straight onto a canvas of the final size. expo-image-manipulator's browser build first
 * makes a canvas and a PNG of the full size, then resamples in JavaScript.
 */
export async function scaleImage(uri: string, options: ScalingOptions): Promise<ScaledImage> {
  const { maxDimension, mimeType, quality } = options;
  const image = new Image();
  image.src = uri;
  await image
    .decode()
    .catch(rethrowAsUnreadableImage)
    .finally(() => URL.revokeObjectURL(uri));

  const { width, height } = fitImageSize(image, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width}×${height} canvas`);
  if (mimeType === 'image/jpeg') {
    // Transparent pixels would otherwise turn black.
    context.fillStyle = '#FFFFFF';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: mimeType, quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType, width, height };
}
