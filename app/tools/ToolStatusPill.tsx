import type { ReactElement } from 'react';

import { StatusPill } from '@/components/ui/StatusPill';
import type { ToolStatus } from '@/models/tool';
import { TOOL_STATUS_LABELS } from '@/rules/toolStatus';

import { STATUS_APPEARANCE } from './statusAppearance';

export function ToolStatusPill({ status }: { status: ToolStatus }): ReactElement {
  return <StatusPill label={TOOL_STATUS_LABELS[status]} color={STATUS_APPEARANCE[status].color} />;
}
