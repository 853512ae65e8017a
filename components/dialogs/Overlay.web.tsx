import { useEffect, useId, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { OverlayHostProps, OverlayProps } from './overlayProps';

/** The ids of the open overlays, bottom to top. */
const overlayState = createStore<readonly string[]>(() => []);

/** react-native-web's Modal provides the dialog role, the focus trap and the Escape key. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const isCovered = useStore(overlayState, (ids) => ids.slice(0, -1).includes(id));
  useLayoutEffect(() => {
    overlayState.setState((ids) => [...ids, id], true);
    return () => overlayState.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [id]);

  // Modal records the focus too late to restore it when a field of the overlay has autoFocus.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLButtonElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    };
  }, [opener]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

export function OverlayHost({ topLayer, children }: OverlayHostProps): ReactElement {
  const hasOverlay = useStore(overlayState, (ids) => ids.length > 0);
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
