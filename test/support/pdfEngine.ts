// Runs the browser build of services/pdf and device/share on an empty page.
import path from 'node:path';

import { build } from 'esbuild';
import sharp from 'sharp';

let bundle;

async function bundleEngine() {
  const { outputFiles } = await build({
    stdin: {
      contents: "export * from './services/pdf'; export * from './device/share';",
      resolveDir: path.join(__dirname, '../..'),
    },
    bundle: true,
    write: false,
    globalName: 'pdfEngine',
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    alias: { 'react-native': 'react-native-web' },
    loader: { '.ttf': 'dataurl' },
    define: { __DEV__: 'false', 'process.env': '{"EXPO_OS":"web"}', global: 'globalThis' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

/** Defines `pdfEngine` in `page`. */
export async function loadPdfEngine(page) {
  bundle ??= bundleEngine();
  await page.addScriptTag({ content: await bundle });
}

export async function createPdfInPage(page, document, logo = null) {
  const base64 = await page.evaluate(
    async (input) => {
      const file = await pdfEngine.createPdfFile(input.document, input.logo);
      const bytes = new Uint8Array(await file.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    { document, logo },
  );
  return Buffer.from(base64, 'base64');
}

async function encodeLogo(image, format) {
  const { data, info } = await image.toFormat(format).toBuffer({ resolveWithObject: true });
  const dataUri = `data:image/${format};base64,${data.toString('base64')}`;
  return { dataUri, width: info.width, height: info.height };
}

/** An orange ellipse on a transparent background. */
export function createTransparentLogo(width, height) {
  const svg = `<svg width="${width}" height="${height}"><ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill="#F0A020"/></svg>`;
  return encodeLogo(sharp(Buffer.from(svg)), 'png');
}

/** Random noise, which compresses worse than any photograph. */
export function createNoiseLogo(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return encodeLogo(sharp({ create: { width: 600, height: 600, channels: 3, noise } }), format);
}
