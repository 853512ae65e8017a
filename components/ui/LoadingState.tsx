import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/context/theme';
import { space } from '@/styles/tokens';

export function LoadingState(): ReactElement {
  const { accent } = usePalette();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxxl } });
