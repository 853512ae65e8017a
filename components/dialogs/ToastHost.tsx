import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import type { ToastAction } from '@/hooks/core/toast';
import { radius, space } from '@/styles/tokens';

/** Clears the tallest footer, and the tab bar with its floating button. */
const BOTTOM_OFFSET = 140;

function ToastMessage({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  const { action } = props;
  // The library keeps a hidden toast mounted, where its button would stay focusable.
  if (!isVisible) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.toast, !action && styles.passThrough]}>
      <AppText variant="detail" style={[styles.text, styles.message]}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          // The toast's swipe handler would take over a press that moves by more than 2 points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hide();
            return action.onPress();
          }}
        >
          <AppText variant="strong" style={styles.text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  // The whole app already sits above the keyboard.
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    borderRadius: radius.card,
    backgroundColor: palette.text,
    boxShadow: palette.shadow,
  },
  passThrough: { pointerEvents: 'none' },
  text: { color: palette.card },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingRight: space.lg, paddingLeft: space.sm },
}));
