// Browser only: draws the pictures in a PDF. Sizes are in points. Results are opaque JPEG data
// URIs, which pdfkit embeds as they are; it would decode and recompress a PNG with transparency.

interface Picture {
  width: number;
  height: number;
  background: string;
}

interface TextPicture extends Picture {
  text: string;
  direction: CanvasDirection;
  /** A CSS font shorthand. */
  font: string;
  color: string;
  baselineY: number;
  /** Whether text narrower than `width` is stretched to it. Wider text is always condensed. */
  canStretch: boolean;
}

const PIXELS_PER_POINT = 300 / 72;
const IMAGE_QUALITY = 0.92;
const TEXT_QUALITY = 0.75;

function createContext({ width, height, background }: Picture): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * PIXELS_PER_POINT);
  canvas.height = Math.ceil(height * PIXELS_PER_POINT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${canvas.width}×${canvas.height} canvas`);
  context.scale(canvas.width / width, canvas.height / height);
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);
  return context;
}

export async function flattenImage(dataUri: string, picture: Picture): Promise<string> {
  const image = new Image();
  image.src = dataUri;
  await image.decode();
  const context = createContext(picture);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, picture.width, picture.height);
  return context.canvas.toDataURL('image/jpeg', IMAGE_QUALITY);
}

/** Draws one line of text in the system's fonts. */
export function rasterizeText(picture: TextPicture): string {
  const context = createContext(picture);
  context.font = picture.font;
  context.fillStyle = picture.color;
  context.direction = picture.direction;
  context.textAlign = 'center';
  context.textRendering = 'geometricPrecision';
  const fittingScale = picture.width / context.measureText(picture.text).width;
  context.translate(picture.width / 2, picture.baselineY);
  context.scale(picture.canStretch ? fittingScale : Math.min(1, fittingScale), 1);
  context.fillText(picture.text, 0, 0);
  return context.canvas.toDataURL('image/jpeg', TEXT_QUALITY);
}
