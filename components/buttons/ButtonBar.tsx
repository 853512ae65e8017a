import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/layout/Inline';

import { AppButton, type AppButtonProps } from './AppButton';

interface ButtonBarProps {
  secondary: AppButtonProps;
  primary: AppButtonProps;
}

/** A grey button beside a wider teal one. They stack when their labels do not fit in a row. */
export function ButtonBar({ secondary, primary }: ButtonBarProps): ReactElement {
  return (
    <Inline wrap>
      <AppButton variant="secondary" {...secondary} style={styles.secondary} />
      <AppButton {...primary} style={styles.primary} />
    </Inline>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } });
