/** Loaded on first use, because most test files that import this module process no image. */
export function loadSharp() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('sharp');
}

export function createJpeg({ width = 40, height = 30, color = 'teal' } = {}) {
  const create = { width, height, channels: 3, background: color };
  return loadSharp()({ create }).jpeg().toBuffer();
}

/** A red rectangle inside a transparent margin. */
export function createTransparentPng({ width = 1200, height = 400 } = {}) {
  const margin = height / 4;
  const create = { width: width - 2 * margin, height: height / 2, channels: 4, background: 'red' };
  const edges = { top: margin, bottom: margin, left: margin, right: margin };
  return loadSharp()({ create })
    .extend({ ...edges, background: '#00000000' })
    .png()
    .toBuffer();
}

/** A portrait photo, red above blue, stored on its side with EXIF orientation 6 and a location. */
export function createSidewaysJpeg() {
  return loadSharp()({ create: { width: 1600, height: 2400, channels: 3, background: 'red' } })
    .extend({ right: 1600, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 13/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** What `describeImage` must give for `createSidewaysJpeg` once the app has stored it. */
export const UPRIGHT_PHOTO = {
  format: 'jpeg',
  width: 1536,
  height: 2048,
  hasExif: false,
  topRight: 'red',
  bottomLeft: 'blue',
};

function getColorName([red, , blue, alpha]) {
  if (alpha === 0) return 'transparent';
  return red > blue ? 'red' : 'blue';
}

/** Describes the stored pixels, without applying any EXIF orientation. */
export async function describeImage(bytes) {
  const image = loadSharp()(Buffer.from(bytes));
  const { format, width, height, exif } = await image.metadata();
  const pixels = await image.ensureAlpha().raw().toBuffer();
  return {
    format,
    width,
    height,
    hasExif: exif !== undefined,
    topRight: getColorName(pixels.subarray((width - 1) * 4)),
    bottomLeft: getColorName(pixels.subarray((height - 1) * width * 4)),
  };
}
