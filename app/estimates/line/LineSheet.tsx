import { useState, type ReactElement } from 'react';

import { LINE_TYPE_OPTIONS } from '@/app/estimates/labels';
import { UnitField } from '@/app/prices/UnitField';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { IconButton } from '@/components/buttons/IconButton';
import { TextButton } from '@/components/buttons/TextButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { lineFormSchema, parsePricedLine } from '@/hooks/estimates/lineFormValues';
import { useEstimateField } from '@/hooks/estimates/useEditor';
import { deleteLineWithUndo, saveToPriceList } from '@/hooks/estimates/useLineActions';
import { useLineForm, type LineFormOptions } from '@/hooks/estimates/useLineForm';
import type { EstimateSection } from '@/models/estimateSection';
import type { Thousandths } from '@/models/fields';
import type { Measurement } from '@/models/measurement';
import { calculateLineTotal } from '@/rules/money';
import { resolveMeasuredUnit } from '@/rules/units';
import { formatNumberText } from '@/services/numberText';

import { LineOptions } from './LineOptions';
import { LineSuggestions } from './LineSuggestions';
import { LiveTotalsStrip } from './LiveTotalsStrip';
import { MeasureSheet } from './MeasureSheet';

interface LineSheetProps extends LineFormOptions {
  sections: EstimateSection[];
}

export function LineSheet({ sections, ...formOptions }: LineSheetProps): ReactElement {
  const { editor, formTarget, storedLine } = formOptions;
  const { form, ...actions } = useLineForm(formOptions);
  const { values } = form;
  const currency = useEstimateField(editor.estimateId, 'currency');
  const [isMeasuring, setIsMeasuring] = useState(false);
  const pricedLine = parsePricedLine(values);

  async function deleteLine(): Promise<void> {
    await actions.discardAndClose();
    await deleteLineWithUndo(editor, formTarget.lineId);
  }

  async function saveAsPriceItem(): Promise<void> {
    const line = form.validateValues(lineFormSchema, values);
    if (line) await saveToPriceList(editor, line);
  }

  // The return key is "Next", so a line break needs its own button.
  function appendLineBreak(): void {
    form.setValues({ description: `${values.description}\n` });
    form.focusField('description');
  }

  function applyMeasurement(measurement: Measurement, quantity: Thousandths): void {
    const unit = resolveMeasuredUnit(measurement, values.unit);
    form.setValues({ measurement, unit, qty: formatNumberText(quantity, 'quantity') });
    setIsMeasuring(false);
  }

  return (
    <>
      <BottomSheet
        title={storedLine ? 'Edit line' : 'New line'}
        onClose={actions.closeForm}
        actions={
          pricedLine && (
            <AppText variant="strong">
              {getDeviceLocale().formatMoney(calculateLineTotal(pricedLine), currency)}
            </AppText>
          )
        }
        footer={
          <>
            <LiveTotalsStrip editor={editor} />
            <ButtonBar
              secondary={
                storedLine
                  ? { label: 'Delete line', onPress: deleteLine }
                  : { label: 'Add another', onPress: actions.saveAndAddAnother }
              }
              primary={{ label: 'Done', onPress: actions.saveAndClose }}
            />
          </>
        }
      >
        <ScrollArea>
          <Column gap="sm">
            <SegmentedControl
              label="Type"
              options={LINE_TYPE_OPTIONS}
              value={values.type}
              onChange={actions.changeType}
            />
            <TextField
              label="Description"
              multiline
              autoFocus={!storedLine}
              {...form.bindField('description', 'qty')}
              trailing={
                values.description !== '' && (
                  <IconButton
                    icon="keyboard-return"
                    tone="muted"
                    label="Add a line break"
                    onPress={appendLineBreak}
                  />
                )
              }
            />
            {!storedLine && values.unitPrice === '' && (
              <LineSuggestions
                description={values.description}
                currency={currency}
                onPick={actions.applyTemplate}
              />
            )}
            <Column>
              <FieldRow minFieldWidth={88}>
                <NumberField
                  label="Quantity"
                  kind="quantity"
                  {...form.bindField('qty', 'unitPrice')}
                />
                <UnitField value={values.unit} onChange={(unit) => form.setValues({ unit })} />
                <NumberField
                  label="Unit price"
                  kind="price"
                  onSubmit={actions.saveAndClose}
                  {...form.bindField('unitPrice')}
                />
              </FieldRow>
              <Inline wrap justify="space-between">
                <TextButton
                  icon="straighten"
                  label="Measure"
                  onPress={() => setIsMeasuring(true)}
                />
                <TextButton
                  icon="bookmark-border"
                  label="Save to price list"
                  onPress={saveAsPriceItem}
                />
              </Inline>
              <LineOptions form={form} sections={sections} />
            </Column>
          </Column>
        </ScrollArea>
      </BottomSheet>
      {isMeasuring && (
        <MeasureSheet
          lineId={formTarget.lineId}
          measurement={values.measurement}
          onApply={applyMeasurement}
          onClose={() => setIsMeasuring(false)}
        />
      )}
    </>
  );
}
