import { memo, type ReactElement } from 'react';

import { ToolThumbnail } from '@/app/photos/ToolThumbnail';
import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { PendingPill } from '@/components/ui/PendingPill';
import { useRow } from '@/hooks/core/useRows';
import type { Tool } from '@/models/tool';

import { STATUS_APPEARANCE } from './statusAppearance';
import { ToolStatusPill } from './ToolStatusPill';

interface ToolCardProps {
  tool: Tool;
  onPress: (tool: Tool) => unknown;
}

export const ToolCard = memo(function ToolCard({ tool, onPress }: ToolCardProps): ReactElement {
  const job = useRow('jobs', tool.jobId ?? undefined);
  const holderName = job?.title ?? tool.borrowerName;
  return (
    <ItemCard
      title={tool.name}
      leading={<ToolThumbnail toolId={tool.id} />}
      accessory={
        <>
          <PendingPill rowId={tool.id} />
          <ToolStatusPill status={tool.status} />
        </>
      }
      onPress={() => onPress(tool)}
    >
      {holderName !== null && (
        <InfoRow icon={STATUS_APPEARANCE[tool.status].icon} text={holderName} />
      )}
      {tool.serial !== '' && <InfoRow icon="tag" text={tool.serial} />}
    </ItemCard>
  );
});
