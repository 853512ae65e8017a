import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/data/CardList';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { SearchField } from '@/components/form/SearchField';
import { EmptyList } from '@/components/ui/EmptyList';
import type { Tool } from '@/models/tool';
import { createSearchMatcher, normalizeForSearch } from '@/rules/search';
import { memoizeByIdentity } from '@/utils/memoize';

import { ToolCard } from './ToolCard';

const MIN_SEARCHABLE_COUNT = 7;

const getSearchText = memoizeByIdentity((tool: Tool) =>
  normalizeForSearch(`${tool.name} ${tool.serial}`),
);

interface ToolPickerSheetProps {
  title: string;
  tools: readonly Tool[];
  /** Shown when `tools` is empty. */
  empty?: ReactElement;
  /** The sheet closes when this succeeds. */
  onPick: (tool: Tool) => unknown;
  onClose: () => void;
}

export function ToolPickerSheet({
  title,
  tools,
  empty,
  onPick,
  onClose,
}: ToolPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const isSearchable = tools.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const noMatches = (
    <EmptyList
      icon="search-off"
      title="No tools found"
      message="Try another name or serial number."
    />
  );

  async function pickTool(tool: Tool): Promise<void> {
    await onPick(tool);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight={isSearchable}>
      <CardList
        items={tools.filter((tool) => matchesQuery(getSearchText(tool)))}
        header={
          isSearchable ? (
            <SearchField label="Search tools" value={query} onChange={setQuery} />
          ) : undefined
        }
        empty={tools.length === 0 ? empty : noMatches}
        renderItem={(tool) => <ToolCard tool={tool} onPress={pickTool} />}
      />
    </BottomSheet>
  );
}
