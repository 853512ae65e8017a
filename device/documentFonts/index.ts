import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontFile } from './types';

export async function readFontAsset(assetModule: number): Promise<FontFile> {
  // In a release build this makes no request: it gives the bundled file a path that can be read.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${name} has no localUri`);
  const file = new File(localUri);
  const [bytes, base64] = await Promise.all([file.bytes(), file.base64()]);
  return { bytes, dataUri: `data:font/ttf;base64,${base64}` };
}
