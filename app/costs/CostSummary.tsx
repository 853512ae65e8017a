import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useMoneyFormatter } from '@/hooks/core/useMoneyFormatter';
import type { Cents } from '@/models/fields';
import type { Period } from '@/rules/costPeriods';

export function CostSummary({ total, period }: { total: Cents; period: Period }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { formatDay } = getDeviceLocale();
  return (
    <Card tinted>
      <Column>
        <AppText variant="label" align="center">
          Total cost
        </AppText>
        <AppText
          variant="amount"
          tone="accent"
          align="center"
          maxFontSizeMultiplier={1.3}
          testID="total-cost"
        >
          {formatMoney(total)}
        </AppText>
        <AppText variant="detail" tone="muted" align="center">
          {`${formatDay(period.startDay)} – ${formatDay(period.endDay)}`}
        </AppText>
      </Column>
    </Card>
  );
}
