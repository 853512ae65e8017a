import type { Media } from '@/models/media';

export interface ScalingOptions {
  /** The limit on both width and height, in pixels. */
  maxDimension: number;
  mimeType: Media['mimeType'];
  /** From 0 to 1. Ignored for PNG. */
  quality: number;
}

export interface ScaledImage extends Pick<Media, 'mimeType' | 'width' | 'height'> {
  bytes: Uint8Array<ArrayBuffer>;
}
