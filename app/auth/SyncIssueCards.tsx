import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/ui/AppText';
import { useRefusedRow, useReplacedVersion } from '@/hooks/account/useSyncIssues';
import { useRow } from '@/hooks/core/useRows';
import type { Estimate } from '@/models/estimate';
import type { ReplacedVersion } from '@/models/replacedVersion';
import type { SyncIssueDescription } from '@/services/sync/descriptions';
import type { RefusedRow } from '@/services/sync/syncValues';

interface IssueCardProps {
  description: SyncIssueDescription;
  children: ReactNode;
}

function IssueCard({ description, children }: IssueCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="strong">{description.title}</AppText>
      <AppText variant="detail" tone="muted">
        {description.explanation}
      </AppText>
      {children}
    </Card>
  );
}

export function RefusedRowCard({ refused }: { refused: RefusedRow }): ReactElement {
  const { description, discardChange } = useRefusedRow(refused);
  return (
    <IssueCard description={description}>
      <AppButton label="Discard change" variant="dangerLink" onPress={discardChange} />
    </IssueCard>
  );
}

export function ReplacedVersionCard({
  version,
}: {
  version: ReplacedVersion;
}): ReactElement | null {
  const { description, restoreVersion, dismissVersion } = useReplacedVersion(version);
  if (!description) return null;
  return (
    <IssueCard description={description}>
      {description.differences.map(({ label, replacedValue, currentValue }, index) => (
        <Card key={index} tinted>
          <AppText variant="label">{label}</AppText>
          <ValueRow label="Replaced" value={replacedValue} />
          <ValueRow label="Now" value={currentValue} />
        </Card>
      ))}
      <ButtonBar
        secondary={{ label: 'Dismiss', onPress: dismissVersion }}
        primary={{ label: description.restoreLabel, onPress: restoreVersion }}
      />
    </IssueCard>
  );
}

export function RepeatedNumberCard({ estimate }: { estimate: Estimate }): ReactElement {
  const navigation = useNavigation();
  const job = useRow('jobs', estimate.jobId);
  return (
    <ItemCard
      title={estimate.number}
      onPress={() => navigation.navigate('EstimateEditor', { estimateId: estimate.id })}
    >
      {job && <InfoRow icon="work" text={job.title} />}
      {job && <InfoRow icon="person" text={job.customerName} />}
    </ItemCard>
  );
}
