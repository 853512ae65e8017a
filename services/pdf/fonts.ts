import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';

import { readFontAsset } from '@/device/documentFonts';
import type { DocumentFonts } from '@/device/documentFonts/types';

import { readAdvanceWidths, type FontMetrics } from './text/fontMetrics';

interface LoadedFonts {
  fonts: DocumentFonts;
  metrics: FontMetrics;
}

let loadedFonts: Promise<LoadedFonts> | undefined;

async function readFonts(): Promise<LoadedFonts> {
  const [regular, semibold] = await Promise.all([
    readFontAsset(NotoSans_400Regular),
    readFontAsset(NotoSans_600SemiBold),
  ]);
  return {
    fonts: { regular, semibold },
    metrics: {
      regular: readAdvanceWidths(regular.bytes),
      semibold: readAdvanceWidths(semibold.bytes),
    },
  };
}

/** Reads the fonts once. After a failure, the next call tries again. */
export function loadFonts(): Promise<LoadedFonts> {
  loadedFonts ??= readFonts().catch((error: unknown) => {
    loadedFonts = undefined;
    throw error;
  });
  return loadedFonts;
}
