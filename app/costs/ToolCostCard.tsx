import { memo, type ReactElement } from 'react';

import { useOpenTool } from '@/app/tools/useOpenTool';
import { createLazyAnimated } from '@/components/animated/createLazyAnimated';
import { Bar } from '@/components/data/Bar';
import { ItemCard } from '@/components/data/ItemCard';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { useMoneyFormatter } from '@/hooks/core/useMoneyFormatter';
import type { Cents } from '@/models/fields';
import type { ToolCost } from '@/rules/costs';
import { formatCount } from '@/utils/formatCount';

const CostBar = createLazyAnimated((components) => components.AnimatedBar, Bar);

/** Keeps the bar of a very small cost visible. */
const MIN_BAR_PERCENT = 1;

interface ToolCostCardProps {
  toolCost: ToolCost;
  /** The cost that fills the whole bar. */
  highestCost: Cents;
}

export const ToolCostCard = memo(function ToolCostCard({
  toolCost,
  highestCost,
}: ToolCostCardProps): ReactElement {
  const openTool = useOpenTool();
  const formatMoney = useMoneyFormatter();
  const { name, cost, recordCount, isDeleted } = toolCost;
  return (
    <ItemCard
      title={name}
      accessory={<AppText variant="cardTitle">{formatMoney(cost)}</AppText>}
      onPress={() => openTool(toolCost)}
    >
      <CostBar percent={cost === 0 ? 0 : Math.max(MIN_BAR_PERCENT, (cost / highestCost) * 100)} />
      <Inline>
        <AppText variant="detail" tone="muted" fill>
          {formatCount(recordCount, 'service record')}
        </AppText>
        {isDeleted && <StatusPill label="Deleted" color="grey" />}
      </Inline>
    </ItemCard>
  );
});
