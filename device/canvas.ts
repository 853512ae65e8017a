// Browser only: makes the pictures in a PDF. Sizes are in points, and results are data URIs.

export interface TextPicture {
  text: string;
  direction: CanvasDirection;
  /** A CSS font shorthand. */
  font: string;
  color: string;
  width: number;
  height: number;
  baselineY: number;
}

/** 360 dpi. */
const PIXELS_PER_POINT = 5;
const JPEG_QUALITY = 0.9;

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * PIXELS_PER_POINT);
  canvas.height = Math.ceil(height * PIXELS_PER_POINT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${canvas.width}×${canvas.height} canvas`);
  context.scale(canvas.width / width, canvas.height / height);
  return context;
}

/** Draws an image on white as a JPEG, which pdfkit embeds without decoding it. */
export async function flattenImage(
  dataUri: string,
  width: number,
  height: number,
): Promise<string> {
  const image = new Image();
  image.src = dataUri;
  await image.decode();
  const context = createContext(width, height);
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context.canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Draws text in the system's fonts as a transparent PNG, condensed if it exceeds `width`. */
export function rasterizeText(picture: TextPicture): string {
  const context = createContext(picture.width, picture.height);
  context.font = picture.font;
  context.fillStyle = picture.color;
  context.direction = picture.direction;
  context.textAlign = 'left';
  context.fillText(picture.text, 0, picture.baselineY, picture.width);
  return context.canvas.toDataURL('image/png');
}
