import type { ReactElement } from 'react';

import { MenuRow } from '@/components/data/MenuRow';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useChildRows } from '@/hooks/core/useRows';
import { calculateTotals } from '@/rules/totals';
import { sortNewestFirst } from '@/services/entities/estimateDocument';

interface SentVersionsProps {
  estimateId: string;
  onOpen: (versionId: string) => void;
}

export function SentVersions({ estimateId, onOpen }: SentVersionsProps): ReactElement | null {
  const { formatDateTime, formatMoney } = getDeviceLocale();
  const versions = useChildRows('sentVersions', estimateId);
  if (!versions?.length) return null;

  return (
    <Section title="Sent versions">
      {sortNewestFirst(versions).map(({ id, sentAt, document }) => {
        const lines = document.groups.flatMap((group) => group.lines);
        const { total } = calculateTotals(lines, document.pricing);
        return (
          <MenuRow
            key={id}
            icon="picture-as-pdf"
            label={document.revision === 1 ? 'Original' : `Rev ${document.revision}`}
            detail={formatDateTime(sentAt)}
            accessory={<AppText variant="label">{formatMoney(total, document.currency)}</AppText>}
            onPress={() => onOpen(id)}
          />
        );
      })}
    </Section>
  );
}
