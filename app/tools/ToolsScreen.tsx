import type { ReactElement } from 'react';

import type { TabScreenProps } from '@/app/navigation/types';
import { AddButton } from '@/components/buttons/AddButton';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { Screen } from '@/components/layout/Screen';
import { EmptyList } from '@/components/ui/EmptyList';
import { FilterChips } from '@/components/ui/FilterChips';
import { useToolList } from '@/hooks/tools/useToolList';
import type { ToolStatus } from '@/models/tool';

import { ToolCard } from './ToolCard';
import { useOpenTool } from './useOpenTool';

const EMPTY_FILTER_TITLES: Record<ToolStatus, string> = {
  available: 'No tools are available',
  assigned: 'No tools are assigned',
  in_service: 'No tools are in service',
  borrowed: 'No tools are borrowed',
};

export function ToolsScreen({ navigation }: TabScreenProps<'Tools'>): ReactElement {
  const { hasTools, visibleTools, filter, filterOptions, setFilter, prepareNewTool } =
    useToolList();
  const openTool = useOpenTool();

  function openNewTool(): void {
    prepareNewTool();
    navigation.navigate('ToolForm');
  }

  const emptyState =
    hasTools && filter !== 'all' ? (
      <EmptyList
        icon="handyman"
        title={EMPTY_FILTER_TITLES[filter]}
        message="Open a tool to change its status."
      >
        <AppButton label="Show all tools" variant="tinted" onPress={() => setFilter('all')} />
      </EmptyList>
    ) : (
      <EmptyList
        icon="handyman"
        title="No tools yet"
        message="Add your tools to see who has each one and what it costs to keep running."
      >
        <AppButton label="New tool" icon="add" onPress={openNewTool} />
      </EmptyList>
    );

  return (
    <Screen title="Tools">
      <CardList
        items={visibleTools}
        header={
          hasTools ? (
            <FilterChips
              minChipWidth={72}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          ) : undefined
        }
        empty={emptyState}
        renderItem={(tool) => <ToolCard tool={tool} onPress={openTool} />}
      />
      {hasTools && <AddButton label="New tool" onPress={openNewTool} />}
    </Screen>
  );
}
