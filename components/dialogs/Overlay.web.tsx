import { useLayoutEffect, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { OverlayHostProps, OverlayProps } from './overlayProps';

const overlayCountState = createStore(() => 0);

/** react-native-web's Modal provides the dialog role, the focus trap and the Escape key. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  useLayoutEffect(() => {
    overlayCountState.setState((count) => count + 1);
    return () => overlayCountState.setState((count) => count - 1);
  }, []);

  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

export function OverlayHost({ topLayer, children }: OverlayHostProps): ReactElement {
  const hasOverlay = useStore(overlayCountState, (count) => count > 0);
  return (
    <View style={styles.fill} aria-hidden={hasOverlay}>
      {children}
      {createPortal(<View style={styles.topLayer}>{topLayer}</View>, document.body)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Modal's own z-index is 9999.
  topLayer: {
    position: 'absolute',
    inset: 0,
    zIndex: 10_000,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
