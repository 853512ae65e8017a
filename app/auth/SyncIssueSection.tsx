import { Fragment, useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';

const PAGE_SIZE = 10;

interface SyncIssueSectionProps<Item> {
  title: string;
  explanation?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Shows `items` a page at a time, because a full account can refuse thousands of rows. */
export function SyncIssueSection<Item extends { id: string }>({
  title,
  explanation,
  items,
  renderItem,
}: SyncIssueSectionProps<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <Section title={title} accessory={<StatusPill label={String(items.length)} color="amber" />}>
      {explanation !== undefined && (
        <AppText variant="detail" tone="muted">
          {explanation}
        </AppText>
      )}
      {items.slice(0, visibleCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <AppButton
          label="Show more"
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
