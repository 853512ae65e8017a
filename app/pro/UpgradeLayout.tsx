import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { PlanComparison } from './PlanComparison';

export interface UpgradeLayoutProps {
  message: string;
  onBack: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function UpgradeLayout({
  message,
  onBack,
  footer,
  children,
}: UpgradeLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen title="Chalkbid Pro" onBack={onBack} footer={footer}>
      <ScrollArea>
        <View style={styles.hero}>
          <View style={styles.iconCircle}>
            <Icon name="workspace-premium" size={32} tone="onFill" />
          </View>
          <AppText variant="section" role="heading" align="center">
            Upgrade to Pro
          </AppText>
          <AppText tone="muted" align="center">
            {message}
          </AppText>
        </View>
        {children}
        <PlanComparison />
        <AppText variant="detail" tone="muted" align="center">
          Pro follows the App Store or Google Play account that bought it, not your Chalkbid
          account. If it ends, everything you have made stays usable.
        </AppText>
      </ScrollArea>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  hero: { alignItems: 'center', gap: space.xs },
  iconCircle: {
    padding: space.md,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.accentFill,
  },
}));
