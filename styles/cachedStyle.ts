import { StyleSheet, type ViewStyle } from 'react-native';

const stylesByKey = new Map<string, ViewStyle>();

/**
 * Returns one registered style for each distinct `style`, which must come from a small set.
 * Phones then skip diffing it, and browsers get a class rather than a recompiled inline style.
 */
export function getCachedStyle(style: ViewStyle): ViewStyle {
  const key = JSON.stringify(style);
  const cachedStyle = stylesByKey.get(key) ?? StyleSheet.create({ style }).style;
  stylesByKey.set(key, cachedStyle);
  return cachedStyle;
}
