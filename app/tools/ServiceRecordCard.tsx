import type { ReactElement } from 'react';

import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { StatusPill } from '@/components/ui/StatusPill';
import { getDeviceLocale } from '@/device/locale';
import { useMoneyFormatter } from '@/hooks/core/useMoneyFormatter';
import type { ServiceRecord } from '@/models/serviceRecord';

import { SERVICE_KIND_LABELS } from './serviceKindLabels';

interface ServiceRecordCardProps {
  record: ServiceRecord;
  /** Without it the card is read-only, and shows the whole description. */
  onPress?: () => void;
}

export function ServiceRecordCard({ record, onPress }: ServiceRecordCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <ItemCard
      title={SERVICE_KIND_LABELS[record.kind]}
      accessory={<AppText variant="cardTitle">{formatMoney(record.cost)}</AppText>}
      onPress={onPress}
    >
      {record.description !== '' && (
        <AppText numberOfLines={onPress ? 2 : undefined}>{record.description}</AppText>
      )}
      {record.provider !== '' && <InfoRow icon="store" text={record.provider} />}
      <InfoRow icon="event" text={getDeviceLocale().formatDay(record.date)}>
        <PendingPill rowId={record.id} />
        {record.open && <StatusPill label="Open" color="red" />}
      </InfoRow>
    </ItemCard>
  );
}
