import type { Column, Typesetter } from '../text/typesetter';
import type { TextStyle } from '../types';
import { joinColumns, type Block } from './blocks';
import { takeRight } from './columns';
import { COLUMN_GAP } from './theme';

export interface LabeledValue {
  label: string;
  labelStyle: TextStyle;
  value: string;
  valueStyle: TextStyle;
}

/** The width that `row` needs to fit on one line. */
export function measureLabeledValue(typesetter: Typesetter, row: LabeledValue): number {
  const labelWidth = typesetter.measureWidth([row.label], row.labelStyle);
  return labelWidth + COLUMN_GAP + typesetter.measureWidth([row.value], row.valueStyle);
}

/** The value stays whole at the right edge of `column`, and the label wraps in the rest. */
export function layoutLabeledValue(
  typesetter: Typesetter,
  row: LabeledValue,
  column: Column,
): Block {
  const valueWidth = typesetter.measureWidth([row.value], row.valueStyle);
  const labelColumn = { ...column, width: column.width - valueWidth - COLUMN_GAP };
  return joinColumns([
    typesetter.layoutText(row.label, row.labelStyle, labelColumn),
    typesetter.layoutText(row.value, row.valueStyle, takeRight(column, valueWidth)),
  ]);
}
