export interface ImageSize {
  width: number;
  height: number;
}

/** Shrinks `size` to fit a square of `maxDimension`, keeping its proportions. Never enlarges. */
export function fitImageSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
