import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { usePalette } from '@/context/theme';
import { useMediaUri } from '@/hooks/photos/useMediaUri';

interface MediaImageProps {
  mediaId: string;
  fit: 'cover' | 'contain';
  /** Omitted when the control around the image already names it. */
  label?: string;
  /** Shown while the file is not on this device. Defaults to an icon. */
  fallback?: ReactNode;
}

/** A stored photo or logo that fills its parent. */
export function MediaImage({ mediaId, fit, label = '', fallback }: MediaImageProps): ReactElement {
  const palette = usePalette();
  const uri = useMediaUri(mediaId);
  return (
    <View style={styles.frame}>
      {uri === undefined && <ActivityIndicator aria-hidden color={palette.muted} />}
      {uri === null && (fallback ?? <Icon name="cloud-off" tone="muted" />)}
      {uri ? <Picture uri={uri} fit={fit} label={label} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
