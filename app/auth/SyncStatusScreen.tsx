import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useSyncIssues } from '@/hooks/account/useSyncIssues';
import { useSyncSummary, useUnsyncedWork } from '@/hooks/account/useSyncSummary';
import { requestSync } from '@/services/account/backgroundSync';
import type { SyncSummary } from '@/services/account/syncSummary';

import {
  RefusedFileCard,
  RefusedRowCard,
  RepeatedNumberCard,
  ReplacedVersionCard,
} from './SyncIssueCards';
import { SyncIssueSection } from './SyncIssueSection';
import { SyncProgressBar } from './SyncProgressBar';

function getSummaryIcon({ problem, isBackedUp }: SyncSummary): IconName {
  if (problem !== null) return 'cloud-off';
  return isBackedUp ? 'cloud-done' : 'cloud-sync';
}

function SummaryCard({ summary }: { summary: SyncSummary }): ReactElement {
  const unsynced = useUnsyncedWork();
  return (
    <Card>
      <Inline gap="md">
        <Icon name={getSummaryIcon(summary)} size={32} />
        <AppText variant="cardTitle" aria-live="polite" fill>
          {summary.title}
        </AppText>
      </Inline>
      {summary.problem !== null && <AppText variant="detail">{summary.problem}</AppText>}
      {summary.fraction !== null && <SyncProgressBar fraction={summary.fraction} />}
      <ValueRow label="Last sync" value={summary.lastSyncText} />
      {unsynced && <ValueRow label="Waiting" value={unsynced.description || 'Nothing'} />}
    </Card>
  );
}

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactElement {
  const summary = useSyncSummary();
  const { refusals, replacedVersions, repeatedEstimates } = useSyncIssues();

  const mainButton =
    summary.phase === 'unauthorized' ? (
      <AppButton label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    ) : (
      <AppButton
        label="Sync now"
        icon="sync"
        isBusy={summary.phase === 'syncing'}
        onPress={requestSync}
      />
    );

  return (
    <Screen title="Sync status" onBack={navigation.goBack} footer={mainButton}>
      <ScrollArea>
        <SummaryCard summary={summary} />
        {summary.phase === 'limit_reached' && (
          <AppButton
            label="See Pro"
            variant="tinted"
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
        <SyncIssueSection
          title="Refused"
          items={refusals}
          renderItem={(refused) =>
            'row' in refused ? (
              <RefusedRowCard refused={refused} />
            ) : (
              <RefusedFileCard file={refused} />
            )
          }
        />
        <SyncIssueSection
          title="Replaced changes"
          items={replacedVersions}
          renderItem={(version) => <ReplacedVersionCard version={version} />}
        />
        <SyncIssueSection
          title="Repeated numbers"
          explanation="These estimates got the same number on different devices. A number never changes, so open one and make a copy to give it a new one."
          items={repeatedEstimates}
          renderItem={(estimate) => <RepeatedNumberCard estimate={estimate} />}
        />
      </ScrollArea>
    </Screen>
  );
}
