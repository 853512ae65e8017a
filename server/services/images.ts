import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '@/models/apiError';
import { MAX_UPLOAD_PIXELS, type Media } from '@/models/media';

export interface Image {
  mimeType: Media['mimeType'];
  bytes: Buffer;
}

// Optimized Huffman tables would buffer the whole image a second time.
const JPEG_OPTIONS = { quality: 90, optimiseCoding: false };

// Parallel decoding multiplies peak memory and fills the thread pool that password hashing needs.
const runSerially = pLimit(1);

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Checks the file signature, so that sharp's other decoders, such as SVG, never see an upload. */
function detectMimeType(upload: Buffer): Media['mimeType'] {
  const signature = upload.toString('hex', 0, 8);
  if (signature.startsWith('ffd8ff')) return 'image/jpeg';
  if (signature === '89504e470d0a1a0a') return 'image/png';
  throw new ApiError('unsupported_media', 'The file is not a JPEG or PNG picture.');
}

function throwCorruptImageError(): never {
  throw new ApiError('unsupported_media', 'The picture is damaged and cannot be read.');
}

/** Re-encodes `upload` in its own format, with EXIF orientation applied and metadata removed. */
export async function normalizeImage(upload: Buffer): Promise<Image> {
  const mimeType = detectMimeType(upload);
  // Some cameras write JPEGs that decode with warnings. The pixel limit is checked below instead.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptImageError);
  if (width * height > MAX_UPLOAD_PIXELS) {
    const message = `The picture is larger than ${MAX_UPLOAD_PIXELS / 1e6} megapixels.`;
    throw new ApiError('too_large', message);
  }
  const encoder = mimeType === 'image/png' ? image.png() : image.jpeg(JPEG_OPTIONS);
  const bytes = await runSerially(() => encoder.toBuffer()).catch(throwCorruptImageError);
  return { mimeType, bytes };
}
