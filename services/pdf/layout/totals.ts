import type { Cents, Thousandths } from '@/models/fields';
import { resolveLineTaxPct } from '@/rules/totals';

import type { Column } from '../text/typesetter';
import { createPanel, padBlock, stackBlocks, type Block } from './blocks';
import { insetColumn, takeRight } from './columns';
import type { LayoutContext } from './context';
import { layoutLabeledValue, measureLabeledValue, type LabeledValue } from './labeledValue';
import { CELL_PADDING, TEXT_STYLES } from './theme';

interface Figure {
  label: string;
  /** Negative for a deduction. */
  amount: Cents;
  isSum?: boolean;
}

const MIN_TOTALS_WIDTH = 215;

function appendPercent(
  { locale }: LayoutContext,
  label: string,
  percent: Thousandths | null,
): string {
  return percent === null ? label : `${label} ${locale.formatPercent(percent)}`;
}

// A subtotal by type can equal one line's price, so it is hidden with the prices.
function listSubtotalFigures({ document, totals, locale }: LayoutContext): Figure[] {
  const { lineTypes, subtotal } = locale.wording;
  const figures: Figure[] = [];
  if (!document.hideLinePrices && totals.laborSubtotal > 0 && totals.materialSubtotal > 0) {
    figures.push(
      { label: lineTypes.labor, amount: totals.laborSubtotal },
      { label: lineTypes.material, amount: totals.materialSubtotal },
    );
  }
  if (totals.discount > 0 || totals.tax > 0) {
    figures.push({ label: subtotal, amount: totals.subtotal, isSum: true });
  }
  return figures;
}

/** With hidden prices, the taxable amount of a rate that has one line would be that line's price. */
function canShowTaxBase({ document, totals }: LayoutContext, taxPct: Thousandths): boolean {
  if (totals.taxGroups.length === 1) return false;
  const linesAtRate = document.groups
    .flatMap((group) => group.lines)
    .filter((line) => !line.optional && line.unitPrice > 0)
    .filter((line) => resolveLineTaxPct(line, document.pricing) === taxPct);
  return !document.hideLinePrices || linesAtRate.length > 1;
}

function listAdjustmentFigures(context: LayoutContext): Figure[] {
  const { document, totals, locale } = context;
  const { discountAmount, discountPct } = document.pricing;
  const discountPercent = discountAmount === null ? discountPct : null;
  return [
    {
      label: appendPercent(context, locale.wording.discount, discountPercent),
      amount: -totals.discount,
    },
    ...totals.taxGroups.map(({ taxPct, taxableAmount, tax }) => {
      const label = appendPercent(context, locale.taxLabel, taxPct);
      const base = `${locale.wording.taxBasePreposition} ${locale.formatMoney(taxableAmount)}`;
      return { label: canShowTaxBase(context, taxPct) ? `${label} ${base}` : label, amount: tax };
    }),
  ];
}

function listPaymentFigures(context: LayoutContext): Figure[] {
  const { document, totals, locale } = context;
  if (totals.deposit === 0) return [];
  const { depositAmount, depositPct } = document.pricing;
  const depositPercent = depositAmount === null ? depositPct : null;
  return [
    {
      label: appendPercent(context, locale.wording.deposit, depositPercent),
      amount: totals.deposit,
    },
    { label: locale.wording.balance, amount: totals.balance },
  ];
}

function formatFigures({ locale }: LayoutContext, figures: Figure[]): LabeledValue[] {
  return figures
    .filter(({ amount }) => amount !== 0)
    .map(({ label, amount, isSum }) => ({
      label,
      labelStyle: isSum ? TEXT_STYLES.bodyStrong : TEXT_STYLES.bodyMuted,
      value: (amount < 0 ? '−' : '') + locale.formatMoney(Math.abs(amount)),
      valueStyle: isSum ? TEXT_STYLES.bodyStrong : TEXT_STYLES.body,
    }));
}

/** The figures under the table, at the right margin and as wide as their longest row. */
export function layoutTotals(context: LayoutContext): Block & { width: number } {
  const { totals, locale, typesetter, content } = context;
  const breakdownRows = formatFigures(context, [
    ...listSubtotalFigures(context),
    ...listAdjustmentFigures(context),
  ]);
  const totalRow = {
    label: locale.wording.total + locale.currencySuffix,
    labelStyle: TEXT_STYLES.totalLabel,
    value: locale.formatMoney(totals.total),
    valueStyle: TEXT_STYLES.totalAmount,
  };
  const paymentRows = formatFigures(context, listPaymentFigures(context));

  const rowWidths = [...breakdownRows, totalRow, ...paymentRows].map(
    (row) => measureLabeledValue(typesetter, row) + 2 * CELL_PADDING,
  );
  const width = Math.min(content.width, Math.max(MIN_TOTALS_WIDTH, ...rowWidths));
  const column: Column = { ...takeRight(content, width), align: 'left' };
  const layoutRow = (row: LabeledValue): Block =>
    padBlock(layoutLabeledValue(typesetter, row, insetColumn(column, CELL_PADDING)), 2, 2);

  const block = stackBlocks([
    ...breakdownRows.map(layoutRow),
    padBlock(createPanel(layoutRow(totalRow), column, 4), 4, paymentRows.length > 0 ? 4 : 0),
    ...paymentRows.map(layoutRow),
  ]);
  return { ...block, width };
}
