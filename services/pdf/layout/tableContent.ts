import type { LineContent } from '@/models/estimateLine';
import type { Cents } from '@/models/fields';
import { calculateLineTotal } from '@/rules/money';
import { calculateSubtotal, resolveLineTaxPct } from '@/rules/totals';

import { removeLineBreaks } from '../text/wrap';
import { translateUnit } from '../unitNames';
import type { LayoutContext } from './context';

export type FigureName = 'quantity' | 'unitPrice' | 'taxRate' | 'amount';
export type TableCells = Record<'lineNumber' | 'description' | FigureName, string>;

export interface TableRow {
  line: LineContent;
  cells: TableCells;
}

export interface TableSection {
  /** Empty when the estimate has no sections. */
  title: string;
  rows: TableRow[];
  subtotal: Cents;
}

export interface TableContent {
  headings: TableCells;
  /** The columns to print after the description, from left to right. */
  figureNames: FigureName[];
  sections: TableSection[];
}

function selectFigureNames({ document }: LayoutContext): FigureName[] {
  if (document.hideLinePrices) return ['quantity'];
  const lines = document.groups.flatMap((group) => group.lines);
  const rates = new Set(lines.map((line) => resolveLineTaxPct(line, document.pricing)));
  const taxRate: FigureName[] = rates.size > 1 ? ['taxRate'] : [];
  return ['quantity', 'unitPrice', ...taxRate, 'amount'];
}

function createRow(
  { document, locale }: LayoutContext,
  line: LineContent,
  lineNumber: number,
): TableRow {
  const unit = translateUnit(line.unit, document.settings.documentLanguage);
  const cells = {
    lineNumber: String(lineNumber),
    description: line.description,
    quantity: `${locale.formatQuantity(line.qty)} ${unit}`.trimEnd(),
    unitPrice: locale.formatMoney(line.unitPrice),
    taxRate: locale.formatPercent(resolveLineTaxPct(line, document.pricing)),
    amount: locale.formatMoney(calculateLineTotal(line)),
  };
  return { line, cells };
}

/** The text of the table, before any of it is measured. */
export function createTableContent(context: LayoutContext): TableContent {
  const { wording, taxLabel } = context.locale;
  const { lineNumber, description, quantity, unitPrice, amount } = wording;
  const groups = context.document.groups.filter((group) => group.lines.length > 0);
  let lineCount = 0;
  return {
    headings: { lineNumber, description, quantity, unitPrice, taxRate: taxLabel, amount },
    figureNames: selectFigureNames(context),
    sections: groups.map((group) => ({
      title: removeLineBreaks(group.title) || (groups.length > 1 ? wording.untitledSection : ''),
      rows: group.lines.map((line) => createRow(context, line, ++lineCount)),
      subtotal: calculateSubtotal(group.lines),
    })),
  };
}
