import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/utils/errors';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(message: string, action?: ToastAction): void {
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 2500,
  });
}

/** For whatever opens under a toast, whose Undo would otherwise cover its buttons. */
export function hideToast(): void {
  Toast.hide();
}

/** For a write made while typing, where a dialog would interrupt every keystroke. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}
