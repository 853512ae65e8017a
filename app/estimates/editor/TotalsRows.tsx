import { memo, type ReactElement } from 'react';

import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { getDeviceLocale } from '@/device/locale';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import { useLiveTotals } from '@/hooks/estimates/usePricing';
import type { Cents } from '@/models/fields';

export const TotalsRows = memo(function TotalsRows({ editor }: { editor: Editor }): ReactElement {
  const { formatMoney, formatPercent } = getDeviceLocale();
  const totals = useLiveTotals(editor);
  const currency = useEstimateField(editor.estimateId, 'currency');
  const formatAmount = (amount: Cents): string => formatMoney(amount, currency);

  return (
    <Card tinted>
      {totals.laborSubtotal > 0 && totals.materialSubtotal > 0 && (
        <>
          <ValueRow
            emphasis="minor"
            label="Labor"
            value={formatAmount(totals.laborSubtotal)}
            testID="labor-subtotal"
          />
          <ValueRow
            emphasis="minor"
            label="Materials"
            value={formatAmount(totals.materialSubtotal)}
            testID="material-subtotal"
          />
        </>
      )}
      <ValueRow label="Subtotal" value={formatAmount(totals.subtotal)} testID="subtotal" />
      <ValueRow
        label="Discount"
        value={`${totals.discount > 0 ? '−' : ''}${formatAmount(totals.discount)}`}
        testID="discount"
      />
      <ValueRow label="Tax" value={formatAmount(totals.tax)} testID="tax" />
      {totals.taxGroups.length > 1 &&
        totals.taxGroups.map(({ taxPct, taxableAmount, tax }, index) => (
          <ValueRow
            key={index}
            emphasis="minor"
            label={`${formatPercent(taxPct)} on ${formatAmount(taxableAmount)}`}
            value={formatAmount(tax)}
            testID="tax-group"
          />
        ))}
      <ValueRow emphasis="total" label="Total" value={formatAmount(totals.total)} />
      {totals.deposit > 0 && (
        <>
          <ValueRow label="Deposit" value={formatAmount(totals.deposit)} testID="deposit" />
          <ValueRow label="Balance" value={formatAmount(totals.balance)} testID="balance" />
        </>
      )}
    </Card>
  );
});
