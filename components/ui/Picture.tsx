import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** Empty when the control around the picture already names it. */
  label: string;
}

/** An image that fills its parent. */
export function Picture({ uri, fit, label }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      // A disk cache would keep a copy of a photo after it is deleted.
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
