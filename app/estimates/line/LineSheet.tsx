import { useMemo, type ReactElement } from 'react';

import { UnitField } from '@/app/prices/UnitField';
import { IconButton } from '@/components/buttons/IconButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { parsePricedLine } from '@/hooks/estimates/lineFormValues';
import { useEstimateField } from '@/hooks/estimates/useEditor';
import { useLineForm, type LineFormOptions } from '@/hooks/estimates/useLineForm';
import type { EstimateSection } from '@/models/estimateSection';
import { calculateLineTotal } from '@/rules/money';

import { LineOptions } from './LineOptions';
import { LineButtons, LineTools, LineTypeControl } from './LineSheetControls';
import { LineSuggestions } from './LineSuggestions';
import { LiveTotalsStrip } from './LiveTotalsStrip';
import { MeasureSheet } from './MeasureSheet';

interface LineSheetProps extends LineFormOptions {
  sections: EstimateSection[];
}

export function LineSheet({ sections, ...formOptions }: LineSheetProps): ReactElement {
  const { editor, storedLine } = formOptions;
  const { form, actions, isMeasuring } = useLineForm(formOptions);
  const { values } = form;
  const currency = useEstimateField(editor.estimateId, 'currency');
  const pricedLine = parsePricedLine(values);

  // The return key is "Next", so a line break needs its own button.
  const lineBreakButton = useMemo(
    () => (
      <IconButton
        icon="keyboard-return"
        tone="muted"
        label="Add a line break"
        onPress={actions.appendLineBreak}
      />
    ),
    [actions],
  );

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
            <LineButtons isNewLine={!storedLine} actions={actions} />
          </>
        }
      >
        <ScrollArea>
          <Column gap="sm">
            <LineTypeControl type={values.type} actions={actions} />
            <TextField
              label="Description"
              multiline
              autoFocus={!storedLine}
              {...form.bindField('description', 'qty')}
              trailing={values.description !== '' && lineBreakButton}
            />
            {!storedLine && values.unitPrice === '' && (
              <LineSuggestions
                description={values.description}
                currency={currency}
                onPick={actions.applyTemplate}
              />
            )}
            <Column>
              <FieldRow minFieldWidth={100}>
                <NumberField
                  label="Quantity"
                  kind="quantity"
                  {...form.bindField('qty', 'unitPrice')}
                />
                <UnitField value={values.unit} onChange={actions.changeUnit} />
                <NumberField
                  label="Unit price"
                  kind="price"
                  onSubmit={actions.saveAndClose}
                  {...form.bindField('unitPrice')}
                />
              </FieldRow>
              <LineTools actions={actions} />
              <LineOptions form={form} sections={sections} />
            </Column>
          </Column>
        </ScrollArea>
      </BottomSheet>
      {isMeasuring && (
        <MeasureSheet
          draftId={storedLine?.id ?? editor.estimateId}
          measurement={values.measurement}
          onApply={actions.applyMeasurement}
          onClose={() => actions.setIsMeasuring(false)}
        />
      )}
    </>
  );
}
