import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { FREE_LIMITS } from '@/rules/limits';
import { space } from '@/styles/tokens';

const FEATURES = [
  { name: 'Open jobs', free: FREE_LIMITS.jobs, pro: 'Unlimited' },
  { name: 'Tools', free: FREE_LIMITS.tools, pro: 'Unlimited' },
  { name: 'Price list items', free: FREE_LIMITS.priceItems, pro: 'Unlimited' },
  { name: 'Photos per job or tool', free: FREE_LIMITS.photos, pro: 'Unlimited' },
  { name: 'Chalkbid line on PDFs', free: 'Yes', pro: 'Removed' },
];

export function PlanComparison(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="label" tone="muted" style={styles.free}>
          Free
        </AppText>
        <AppText variant="label" tone="accent" style={styles.pro}>
          Pro
        </AppText>
      </View>
      {FEATURES.map(({ name, free, pro }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name}. Free: ${free}. Pro: ${pro}.`}
          style={[styles.row, styles.divided]}
        >
          <AppText variant="detail" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="detail" tone="muted" style={styles.free}>
            {free}
          </AppText>
          <AppText variant="label" tone="accent" style={styles.pro}>
            {pro}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  divided: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.divider },
  name: { flex: 7 },
  free: { flex: 2, textAlign: 'center' },
  pro: { flex: 4, textAlign: 'right' },
}));
