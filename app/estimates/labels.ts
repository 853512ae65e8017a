import type { Option } from '@/components/form/fieldProps';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { getDeviceLocale } from '@/device/locale';
import type { EstimateStatus } from '@/models/estimate';
import { LINE_TYPES, type Cents, type LineType } from '@/models/fields';

export const ESTIMATE_STATUS_PILLS: Record<EstimateStatus, StatusPillProps> = {
  draft: { label: 'Draft', color: 'amber' },
  sent: { label: 'Sent', color: 'blue' },
  accepted: { label: 'Accepted', color: 'green' },
  rejected: { label: 'Rejected', color: 'red' },
};

export const LINE_TYPE_LABELS: Record<LineType, string> = { labor: 'Labor', material: 'Material' };

export const LINE_TYPE_OPTIONS: Option<LineType>[] = LINE_TYPES.map((value) => ({
  value,
  label: LINE_TYPE_LABELS[value],
}));

export function formatUnitPrice(price: Cents, unit: string, currency: string): string {
  const amount = getDeviceLocale().formatMoney(price, currency);
  return unit === '' ? amount : `${amount} / ${unit}`;
}
