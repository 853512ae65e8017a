import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { space } from '@/styles/tokens';

import { Footer } from './Footer';

interface ScreenProps {
  title: string;
  /** Set on every screen above the tabs. Such a screen also clears the home indicator. */
  onBack?: () => void;
  /** Shown at the right of the header. */
  actions?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A ScrollArea, a CardList, or anything else that fills the space. */
  children: ReactNode;
}

export function Screen({ title, onBack, actions, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = onBack ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingBottom: footer ? 0 : bottomInset }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {onBack && <IconButton icon="arrow-back" label="Back" tone="text" onPress={onBack} />}
        <AppText
          variant="section"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          fill
          style={[styles.title, !onBack && styles.titleAtEdge]}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  title: { marginVertical: space.md },
  titleAtEdge: { marginLeft: space.md },
  body: { flex: 1 },
}));
