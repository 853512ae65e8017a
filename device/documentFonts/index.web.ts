import { Asset } from 'expo-asset';

import { readAsDataUri } from '../dataUri';
import type { FontFile } from './types';

export async function readFontAsset(assetModule: number): Promise<FontFile> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { bytes, dataUri: await readAsDataUri(new Blob([bytes], { type: 'font/ttf' })) };
}
