import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { OverlayHostProps, OverlayProps } from './overlayProps';

/** The content of each open overlay, bottom to top. */
const overlayState = createStore<ReadonlyMap<string, ReactNode>>(() => new Map());

/**
 * Renders `children` in the OverlayHost. React Native's Modal is not used, because iOS cannot
 * present a second modal or a share sheet beside one, and toasts would be hidden under it.
 * `children` see the app-wide contexts and the screen's navigation, but no other screen context.
 * They update one commit after their owner: see `useImmediateValue`.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): null {
  const id = useId();
  const navigation = useContext(NavigationContext);

  // A covered input would keep receiving keystrokes. This runs before `children` can take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    const content = (
      <View style={styles.fill} onAccessibilityEscape={onRequestClose}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </View>
    );
    overlayState.setState((overlays) => new Map(overlays).set(id, content), true);
  });

  useLayoutEffect(() => {
    return () =>
      overlayState.setState(
        (overlays) => new Map([...overlays].filter(([key]) => key !== id)),
        true,
      );
  }, [id]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });
  useEffect(() => {
    // BackHandler calls the latest listener first, so Back closes the top overlay.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}

export function OverlayHost({ topLayer, children }: OverlayHostProps): ReactElement {
  const overlays = [...useStore(overlayState)];
  return (
    <View style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
        >
          {content}
        </View>
      ))}
      {topLayer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
