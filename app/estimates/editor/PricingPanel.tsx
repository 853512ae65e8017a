import { memo, type ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { MoreOptions } from '@/components/form/MoreOptions';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import {
  savePricingOptions,
  switchDiscountKind,
  usePricingField,
} from '@/hooks/estimates/usePricing';
import { updateEstimate } from '@/services/entities/estimate';
import { PRICING_FIELD_KINDS, type PricingFieldName } from '@/services/entities/pricingTexts';

import { TotalsRows } from './TotalsRows';

const FIELD_LABELS: Record<PricingFieldName, string> = {
  discountPct: 'Discount %',
  discountAmount: 'Discount amount',
  taxPct: 'Tax %',
  depositPct: 'Deposit %',
  depositAmount: 'Deposit amount',
};
const DEPOSIT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'depositPct', label: 'Percent' },
  { value: 'depositAmount', label: 'Amount' },
] as const;

function PricingField({ editor, name }: { editor: Editor; name: PricingFieldName }): ReactElement {
  const binding = usePricingField(editor, name);
  return (
    <NumberField
      label={FIELD_LABELS[name]}
      kind={PRICING_FIELD_KINDS[name]}
      placeholder="0"
      enterKeyHint="done"
      {...binding}
    />
  );
}

export const PricingPanel = memo(function PricingPanel({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const { estimateId } = editor;
  const hasDiscountAmount = useEstimateField(estimateId, 'discountAmount') !== null;
  const hasDepositAmount = useEstimateField(estimateId, 'depositAmount') !== null;
  const hasDeposit = useEstimateField(estimateId, 'depositPct') !== null || hasDepositAmount;
  const taxMaterialsOnly = useEstimateField(estimateId, 'taxMaterialsOnly');
  const hideLinePrices = useEstimateField(estimateId, 'hideLinePrices');
  const depositField = hasDepositAmount ? 'depositAmount' : 'depositPct';

  return (
    <Column gap="md">
      <FieldRow>
        <PricingField editor={editor} name={hasDiscountAmount ? 'discountAmount' : 'discountPct'} />
        <PricingField editor={editor} name="taxPct" />
      </FieldRow>
      <TotalsRows editor={editor} />
      <MoreOptions isInUse={taxMaterialsOnly || hideLinePrices}>
        <SwitchRow
          label="Discount as an amount"
          value={hasDiscountAmount}
          onChange={(isAmount) => switchDiscountKind(editor, isAmount)}
        />
        <SwitchRow
          label="Tax materials only"
          value={taxMaterialsOnly}
          onChange={(isOn) => savePricingOptions(editor, { taxMaterialsOnly: isOn })}
        />
        <SwitchRow
          label="Hide line prices"
          hint="The PDF shows section totals only"
          value={hideLinePrices}
          onChange={(isOn) => updateEstimate(editor.store, editor, { hideLinePrices: isOn })}
        />
        <Column gap="xs">
          <AppText variant="label" aria-hidden>
            Ask for a deposit
          </AppText>
          <SegmentedControl
            label="Ask for a deposit"
            options={DEPOSIT_OPTIONS}
            value={hasDeposit ? depositField : 'none'}
            onChange={(field) =>
              savePricingOptions(editor, {
                depositPct: field === 'depositPct' ? 0 : null,
                depositAmount: field === 'depositAmount' ? 0 : null,
              })
            }
          />
        </Column>
      </MoreOptions>
      {hasDeposit && <PricingField editor={editor} name={depositField} />}
    </Column>
  );
});
