import type { ReactElement } from 'react';

import type { TabScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { DayField } from '@/components/form/DayField';
import type { Option } from '@/components/form/fieldProps';
import { FieldRow } from '@/components/form/FieldRow';
import { Screen } from '@/components/layout/Screen';
import { EmptyList } from '@/components/ui/EmptyList';
import { FilterChips } from '@/components/ui/FilterChips';
import { useCostReport, type PeriodChoice } from '@/hooks/costs/useCostReport';

import { CostSummary } from './CostSummary';
import { ToolCostCard } from './ToolCostCard';

const PERIOD_OPTIONS: Option<PeriodChoice>[] = [
  { value: 'this_month', label: 'This month' },
  { value: 'last_3_months', label: 'Last 3 months' },
  { value: 'this_year', label: 'This year' },
  { value: 'custom', label: 'Custom' },
];

export function CostsScreen({ navigation }: TabScreenProps<'Costs'>): ReactElement {
  const { periodChoice, choosePeriod, bindCustomDay, report } = useCostReport();
  const toolCosts = report?.toolCosts ?? [];

  const header = (
    <>
      <FilterChips
        minChipWidth={140}
        options={PERIOD_OPTIONS}
        value={periodChoice}
        onChange={choosePeriod}
      />
      {periodChoice === 'custom' && (
        <FieldRow minFieldWidth={170}>
          <DayField label="From" isRequired {...bindCustomDay('startDay')} />
          <DayField label="To" isRequired {...bindCustomDay('endDay')} />
        </FieldRow>
      )}
      {report && <CostSummary total={report.total} period={report.period} />}
    </>
  );
  const emptyState = (
    <EmptyList
      icon="bar-chart"
      title="No costs in this period"
      message="Record a repair or maintenance on a tool, or choose another period."
    >
      <AppButton
        label="Go to tools"
        variant="tinted"
        onPress={() => navigation.navigate('Tools')}
      />
    </EmptyList>
  );

  return (
    <Screen title="Costs">
      <CardList
        items={toolCosts}
        header={header}
        empty={report ? emptyState : undefined}
        renderItem={(toolCost) => (
          <ToolCostCard toolCost={toolCost} highestCost={toolCosts[0]?.cost ?? 0} />
        )}
      />
    </Screen>
  );
}
