import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PendingPill } from '@/components/ui/PendingPill';
import type { Job } from '@/models/job';
import { space } from '@/styles/tokens';

interface JobLinkProps {
  job: Job;
  estimateId: string;
  onPress: () => void;
}

export function JobLink({ job, estimateId, onPress }: JobLinkProps): ReactElement {
  return (
    <Touchable accessibilityHint="Opens the job" onPress={onPress} style={styles.row}>
      <Column fill>
        <AppText variant="cardTitle" numberOfLines={2}>
          {job.title}
        </AppText>
        <AppText variant="detail" tone="muted" numberOfLines={1}>
          {job.customerName}
        </AppText>
      </Column>
      <PendingPill rowId={estimateId} />
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
});
