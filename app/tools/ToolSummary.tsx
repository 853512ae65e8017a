import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MenuRow } from '@/components/data/MenuRow';
import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { getDeviceLocale } from '@/device/locale';
import { useMoneyFormatter } from '@/hooks/core/useMoneyFormatter';
import { useRow } from '@/hooks/core/useRows';
import { useServiceRecords } from '@/hooks/tools/useToolDetail';
import type { Tool } from '@/models/tool';

import { ToolStatusPill } from './ToolStatusPill';

/** The tool's details, with a link to the job or service record behind its status. */
export function ToolSummary({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const { formatDay } = getDeviceLocale();
  const job = useRow('jobs', tool.jobId ?? undefined);
  const openRecord = useServiceRecords(tool.id).find((record) => record.open);

  return (
    <Column gap="sm">
      <Card>
        <Inline align="flex-start" wrap>
          <AppText variant="section" role="heading" style={styles.name}>
            {tool.name}
          </AppText>
          <PendingPill rowId={tool.id} />
          {!tool.deleted && <ToolStatusPill status={tool.status} />}
        </Inline>
        {tool.borrowerName !== null && <ValueRow label="Borrower" value={tool.borrowerName} />}
        {tool.serial !== '' && <ValueRow label="Serial number" value={tool.serial} />}
        {tool.purchaseDate !== null && (
          <ValueRow label="Purchase date" value={formatDay(tool.purchaseDate)} />
        )}
        {tool.purchasePrice !== null && (
          <ValueRow label="Purchase price" value={formatMoney(tool.purchasePrice)} />
        )}
      </Card>
      {job && (
        <MenuRow
          icon="work"
          label={job.title}
          detail={job.customerName}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      )}
      {openRecord && !tool.deleted && (
        <MenuRow
          icon="build"
          label="Open service record"
          detail={`Since ${formatDay(openRecord.date)}`}
          onPress={() =>
            navigation.navigate('ServiceRecordForm', { toolId: tool.id, recordId: openRecord.id })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
