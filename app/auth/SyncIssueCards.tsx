import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/app/photos/MediaImage';
import { AppButton } from '@/components/buttons/AppButton';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/ui/AppText';
import { useRefusedFile, useRefusedRow, useReplacedVersion } from '@/hooks/account/useSyncIssues';
import { useRow } from '@/hooks/core/useRows';
import type { Estimate } from '@/models/estimate';
import type { ReplacedVersion } from '@/models/replacedVersion';
import type { RefusedFile } from '@/services/media/refusedFiles';
import type { SyncIssueDescription } from '@/services/sync/descriptions';
import type { RefusedRow } from '@/services/sync/syncValues';
import { radius } from '@/styles/tokens';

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

export function RefusedFileCard({ file }: { file: RefusedFile }): ReactElement {
  const { description, discardChange } = useRefusedFile(file);
  return (
    <IssueCard description={description}>
      <View style={styles.thumbnail}>
        <MediaImage mediaId={file.id} fit="cover" />
      </View>
      <AppButton label="Delete picture" variant="dangerLink" onPress={discardChange} />
    </IssueCard>
  );
}

export function ReplacedVersionCard({
  version,
}: {
  version: ReplacedVersion;
}): ReactElement | null {
  const { description, restoreField, restoreVersion, dismissVersion } = useReplacedVersion(version);
  if (!description) return null;
  return (
    <IssueCard description={description}>
      {description.differences.map(({ field, label, replacedValue, currentValue }) => (
        <Card key={field} tinted>
          <AppText variant="label">{label}</AppText>
          <ValueRow label="Replaced" value={replacedValue} />
          <ValueRow label="Now" value={currentValue} />
          {description.differences.length > 1 && (
            <AppButton
              label={`Restore ${label}`}
              variant="link"
              onPress={() => restoreField(field)}
            />
          )}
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

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 96, borderRadius: radius.control, overflow: 'hidden' },
});
