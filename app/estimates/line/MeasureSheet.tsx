import type { ReactElement } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { TextButton } from '@/components/buttons/TextButton';
import { ValueRow } from '@/components/data/ValueRow';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { BLANK_PART, useMeasureForm } from '@/hooks/estimates/useMeasureForm';
import { MAX_MEASUREMENT_PARTS, type Measurement } from '@/models/measurement';
import type { MeasurementPart } from '@/rules/measure';
import { MEASURED_UNITS, type MeasuredQuantity } from '@/rules/units';
import { formatCount } from '@/utils/formatCount';

import { MeasurePartRow } from './MeasurePartRow';

const KIND_OPTIONS = [
  { value: 'area', label: 'Area' },
  { value: 'length', label: 'Length' },
] as const;
const SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metres' },
  { value: 'imperial', label: 'Feet' },
] as const;

interface MeasureSheetProps {
  draftId: string;
  measurement: Measurement | null;
  onApply: (measurement: Measurement, quantity: MeasuredQuantity) => void;
  onClose: () => void;
}

export function MeasureSheet({
  draftId,
  measurement,
  onApply,
  onClose,
}: MeasureSheetProps): ReactElement {
  const { form, amounts, getDimensionError, applyMeasurement } = useMeasureForm(
    draftId,
    measurement,
    onApply,
  );
  const { kind, system, parts } = form.values;
  const { formatQuantity } = getDeviceLocale();
  const unit = MEASURED_UNITS[system][kind];

  function replacePart(index: number, ...replacements: MeasurementPart[]): void {
    form.setValues({
      parts: [...parts.slice(0, index), ...replacements, ...parts.slice(index + 1)],
    });
  }

  function addPart(subtract: boolean): void {
    form.setValues({ parts: [...parts, { ...BLANK_PART, subtract }] });
  }

  function cancelMeasuring(): void {
    form.discardChanges();
    onClose();
  }

  const footer = (
    <>
      {amounts && (
        <Column>
          {amounts.withWaste !== amounts.net && (
            <ValueRow
              emphasis="minor"
              label="Before waste"
              value={`${formatQuantity(amounts.net)} ${unit}`}
            />
          )}
          <ValueRow
            emphasis="total"
            label="Needed"
            value={`${formatQuantity(amounts.withWaste)} ${unit}`}
          />
        </Column>
      )}
      {amounts?.packCount ? (
        // Only the user knows whether their price is for a pack or for its contents.
        <ButtonBar
          secondary={{
            label: `Use ${formatQuantity(amounts.size)} ${unit}`,
            variant: 'tinted',
            onPress: () => applyMeasurement(false),
          }}
          primary={{
            label: `Use ${formatCount(amounts.packCount, 'pack')}`,
            onPress: () => applyMeasurement(true),
          }}
        />
      ) : (
        <ButtonBar
          secondary={{ label: 'Cancel', onPress: cancelMeasuring }}
          primary={{ label: 'Use quantity', onPress: () => applyMeasurement(false) }}
        />
      )}
    </>
  );

  return (
    <BottomSheet title="Measure" onClose={onClose} isFullHeight footer={footer}>
      <ScrollArea>
        <FieldRow minFieldWidth={138}>
          <SegmentedControl
            label="What to measure"
            options={KIND_OPTIONS}
            {...form.bindField('kind')}
          />
          <SegmentedControl label="Units" options={SYSTEM_OPTIONS} {...form.bindField('system')} />
        </FieldRow>
        <Column gap="sm">
          {parts.map((part, index) => (
            <MeasurePartRow
              key={index}
              part={part}
              kind={kind}
              system={system}
              lengthError={getDimensionError(part, 'length')}
              widthError={getDimensionError(part, 'width')}
              onChange={(changedPart) => replacePart(index, changedPart)}
              onRemove={parts.length > 1 ? () => replacePart(index) : undefined}
            />
          ))}
          {parts.length < MAX_MEASUREMENT_PARTS && (
            <Inline wrap justify="space-between">
              <TextButton icon="add" label={`Add ${kind}`} onPress={() => addPart(false)} />
              <TextButton icon="remove" label="Subtract opening" onPress={() => addPart(true)} />
            </Inline>
          )}
          <FieldRow>
            <NumberField
              label="Waste %"
              kind="percent"
              placeholder="0"
              {...form.bindField('wastePct', 'packSize')}
            />
            <NumberField
              label={`Pack size (${unit})`}
              kind="quantity"
              placeholder="No packs"
              {...form.bindField('packSize')}
            />
          </FieldRow>
        </Column>
        <AppText variant="detail" tone="muted">
          Your customer sees only the quantity, never the sizes or the waste.
        </AppText>
      </ScrollArea>
    </BottomSheet>
  );
}
