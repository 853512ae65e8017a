// Runs on sharp. Like the native module, it applies EXIF orientation and saves no metadata.
import { randomUUID } from 'node:crypto';

import { loadSharp } from '../images';
import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function renderImage(uri, size) {
  const image = loadSharp()(await new File(uri).bytes()).rotate();
  if (size) image.resize({ ...size, fit: 'fill' });
  const { info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return {
    width,
    height,
    release() {},
    async saveAsync({ format }) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      file.write(await image.toFormat(format).toBuffer());
      return { uri: file.uri, width, height };
    },
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size;
    const context = {
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: () => renderImage(uri, size),
      release() {},
    };
    return context;
  },
};
