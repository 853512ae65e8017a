import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { Footer } from '@/components/layout/Footer';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { useAction } from '@/hooks/core/useAction';
import { useIsScreenFocused } from '@/hooks/core/useIsScreenFocused';
import { contentColumn, radius, space } from '@/styles/tokens';

import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

// Browsers have no native animation driver, and a JS-driven slide would compete with typing.
const SLIDE_DISTANCE = Platform.OS === 'web' ? 0 : 80;

interface BottomSheetProps {
  title: string;
  onClose: () => unknown;
  /** Shown in the header, before the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Keeps the height constant, for a list that changes as the user searches. */
  isFullHeight?: boolean;
  /** A ScrollArea or a CardList. */
  children: ReactNode;
}

/** Open while mounted. It hides while another screen covers the one that owns it. */
export function BottomSheet({
  title,
  onClose,
  actions,
  footer,
  isFullHeight,
  children,
}: BottomSheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useAction(onClose);
  const isScreenFocused = useIsScreenFocused();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    if (SLIDE_DISTANCE === 0) return;
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
  }, [translateY]);

  if (!isScreenFocused) return null;
  return (
    <Overlay label={title} onRequestClose={closeSheet}>
      <View style={[styles.container, { paddingTop: insets.top + space.md }]}>
        <Backdrop onPress={closeSheet} />
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: footer ? 0 : insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText
              variant="cardTitle"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              fill
            >
              {title}
            </AppText>
            {actions}
            <IconButton icon="close" label="Close" tone="muted" onPress={closeSheet} />
          </View>
          {children}
          {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
}));
