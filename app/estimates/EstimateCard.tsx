import type { ReactElement } from 'react';

import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { StatusPill } from '@/components/ui/StatusPill';
import { getDeviceLocale } from '@/device/locale';
import { useRow } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Estimate } from '@/models/estimate';
import { selectIsNumberRepeated } from '@/store/estimateSelectors';
import { selectEstimateStatus, selectEstimateTotal } from '@/store/selectors';
import { convertToDay } from '@/utils/days';

import { ESTIMATE_STATUS_PILLS } from './labels';

interface EstimateCardProps {
  estimate: Estimate;
  showJob?: boolean;
  onPress: () => unknown;
}

export function EstimateCard({ estimate, showJob, onPress }: EstimateCardProps): ReactElement {
  const { formatDay, formatMoney } = getDeviceLocale();
  const job = useRow('jobs', estimate.jobId);
  const status = useStoreSelector((state) => selectEstimateStatus(state, estimate));
  const total = useStoreSelector((state) => selectEstimateTotal(state, estimate.id));
  const isNumberRepeated = useStoreSelector((state) => selectIsNumberRepeated(state, estimate));

  return (
    <ItemCard
      title={estimate.number}
      onPress={onPress}
      accessory={
        <>
          <PendingPill rowId={estimate.id} />
          <StatusPill {...ESTIMATE_STATUS_PILLS[status]} />
        </>
      }
    >
      {isNumberRepeated && <InfoRow icon="warning-amber" text="Number used twice" isWarning />}
      {showJob && job && <InfoRow icon="work" text={`${job.title} · ${job.customerName}`} />}
      <InfoRow icon="event" text={formatDay(convertToDay(estimate.sentAt ?? estimate.createdAt))}>
        <AppText variant="strong">
          {total === null ? 'Syncing…' : formatMoney(total, estimate.currency)}
        </AppText>
      </InfoRow>
    </ItemCard>
  );
}
