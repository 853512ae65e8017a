import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { useSyncNotice } from '@/hooks/account/useSyncNotice';
import { contentColumn, space } from '@/styles/tokens';

import { SyncProgressBar } from './SyncProgressBar';

/** Sits above the tabs while a long sync runs, or while sync needs the user. */
export function SyncBar(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const notice = useSyncNotice();
  if (!notice) return null;

  const { kind, text, fraction } = notice;
  return (
    <View style={kind === 'progress' ? styles.progress : styles.warning}>
      <Touchable
        aria-label={text}
        onPress={() => navigation.navigate(kind === 'paused' ? 'SignIn' : 'SyncStatus')}
        style={styles.row}
      >
        <Icon name={kind === 'progress' ? 'sync' : 'sync-problem'} size={20} tone="text" />
        <Column fill>
          <AppText variant="label">{text}</AppText>
          {fraction !== null && <SyncProgressBar fraction={fraction} />}
        </Column>
        <Icon name="chevron-right" size={20} tone="text" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  progress: { backgroundColor: palette.tint },
  warning: { backgroundColor: palette.pills.amber.fill },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
