import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import createIconSet from '@expo/vector-icons/createIconSet';
import { loadAsync } from 'expo-font';

import { ICON_GLYPHS } from '@/styles/iconGlyphs';
import { fontFamily } from '@/styles/tokens';

export const MaterialIcons = createIconSet(ICON_GLYPHS, 'material', MaterialIcons_400Regular);

export function loadUiFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: NotoSans_400Regular,
    [fontFamily.semibold]: NotoSans_600SemiBold,
    ...MaterialIcons.font,
  });
}
