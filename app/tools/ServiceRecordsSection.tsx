import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AddTile } from '@/components/buttons/AddTile';
import { Section } from '@/components/layout/Section';
import { useServiceRecords } from '@/hooks/tools/useToolDetail';
import type { Tool } from '@/models/tool';

import { PagedList } from './PagedList';
import { ServiceRecordCard } from './ServiceRecordCard';

export function ServiceRecordsSection({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const records = useServiceRecords(tool.id);

  function openRecordForm(recordId?: string): void {
    navigation.navigate('ServiceRecordForm', { toolId: tool.id, recordId });
  }

  return (
    <Section title="Service records">
      <PagedList
        items={records}
        moreLabel="Show earlier records"
        renderItem={(record) => (
          <ServiceRecordCard
            record={record}
            onPress={tool.deleted ? undefined : () => openRecordForm(record.id)}
          />
        )}
      />
      {!tool.deleted && <AddTile label="Add service record" onPress={() => openRecordForm()} />}
    </Section>
  );
}
