import type { IconName } from '@/components/ui/Icon';
import type { ToolStatus } from '@/models/tool';
import type { PillColor } from '@/styles/palettes';

export const STATUS_APPEARANCE: Record<ToolStatus, { color: PillColor; icon: IconName }> = {
  available: { color: 'green', icon: 'check' },
  assigned: { color: 'blue', icon: 'work' },
  in_service: { color: 'red', icon: 'build' },
  borrowed: { color: 'amber', icon: 'person' },
};
