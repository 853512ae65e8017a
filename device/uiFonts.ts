import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';

import { fontFamily } from '@/styles/tokens';

export function loadUiFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: NotoSans_400Regular,
    [fontFamily.semibold]: NotoSans_600SemiBold,
    ...MaterialIcons.font,
  });
}
