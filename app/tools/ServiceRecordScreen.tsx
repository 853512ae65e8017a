import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { IconButton } from '@/components/buttons/IconButton';
import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { RestoredDraftNotice } from '@/components/form/RestoredDraftNotice';
import { TextField } from '@/components/form/TextField';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Banner } from '@/components/ui/Banner';
import { useRow } from '@/hooks/core/useRows';
import { useServiceRecordForm } from '@/hooks/tools/useServiceRecordForm';
import { SERVICE_KINDS, type ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';
import { formatNumberText } from '@/services/numberText';

import { SERVICE_KIND_LABELS } from './serviceKindLabels';
import { ToolField } from './ToolField';

const KIND_OPTIONS = SERVICE_KINDS.map((value) => ({ value, label: SERVICE_KIND_LABELS[value] }));

interface ServiceRecordFormProps {
  tool: Tool;
  record: ServiceRecord | undefined;
  onClose: () => void;
}

function ServiceRecordForm({ tool, record, onClose }: ServiceRecordFormProps): ReactElement {
  const { form, isOpen, releasesTool, saveRecord, saveAndCloseRecord, confirmAndDeleteRecord } =
    useServiceRecordForm(tool, record, onClose);
  const saveButton = { label: 'Save', onPress: saveRecord };
  const doneEffect = releasesTool ? 'closes it and makes the tool Available' : 'closes it';

  return (
    <Screen
      title={record ? 'Service record' : 'New service record'}
      onBack={onClose}
      actions={
        record && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label="Delete service record"
            onPress={() => confirmAndDeleteRecord(record.id)}
          />
        )
      }
      footer={
        isOpen ? (
          <ButtonBar
            secondary={saveButton}
            primary={{ label: 'Done', icon: 'check', onPress: saveAndCloseRecord }}
          />
        ) : (
          <ButtonBar secondary={{ label: 'Cancel', onPress: onClose }} primary={saveButton} />
        )
      }
    >
      <ScrollArea>
        <RestoredDraftNotice form={form} />
        <ToolField {...form.bindField('toolId')} />
        <SegmentedControl label="Kind" options={KIND_OPTIONS} {...form.bindField('kind')} />
        <TextField
          label="Description"
          placeholder="Optional"
          multiline
          autoFocus={!record?.description}
          {...form.bindField('description', 'cost')}
        />
        <FieldRow minFieldWidth={160}>
          <DayField label="Date" isRequired {...form.bindField('date')} />
          <NumberField
            label="Cost"
            kind="price"
            placeholder={formatNumberText(0, 'price')}
            {...form.bindField('cost', 'provider')}
          />
        </FieldRow>
        <TextField
          label="Provider"
          placeholder="Optional"
          autoCapitalize="words"
          onSubmit={saveRecord}
          {...form.bindField('provider')}
        />
        {isOpen && <Banner message={`Save keeps this service open. Done ${doneEffect}.`} />}
      </ScrollArea>
    </Screen>
  );
}

export function ServiceRecordScreen({
  route,
  navigation,
}: ScreenProps<'ServiceRecordForm'>): ReactElement {
  const { toolId, recordId } = route.params;
  const record = useRow('serviceRecords', recordId);
  const tool = useRow('tools', record?.toolId ?? toolId);
  if (!tool || (recordId !== undefined && !record)) {
    return <MissingScreen itemName={tool ? 'Service record' : 'Tool'} onBack={navigation.goBack} />;
  }
  return (
    <ServiceRecordForm
      key={recordId ?? toolId}
      tool={tool}
      record={record}
      onClose={navigation.goBack}
    />
  );
}
