import type { ServiceKind } from '@/models/serviceRecord';

export const SERVICE_KIND_LABELS: Record<ServiceKind, string> = {
  repair: 'Repair',
  maintenance: 'Maintenance',
};
