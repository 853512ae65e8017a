import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 2500,
  });
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}
