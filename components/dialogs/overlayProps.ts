import type { ReactNode } from 'react';

export interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android's Back button, the Escape key and the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

export interface OverlayHostProps {
  /** Rendered above every overlay. */
  topLayer: ReactNode;
  children: ReactNode;
}
