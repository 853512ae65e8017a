import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { radius } from '@/styles/tokens';

export function SyncProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <Inline>
      <View
        accessible
        role="progressbar"
        aria-label="Sync progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="pill" aria-hidden>
        {percent}%
      </AppText>
    </Inline>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.divider },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: palette.accentFill },
}));
