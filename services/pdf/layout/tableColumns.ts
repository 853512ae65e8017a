import type { Column } from '../text/typesetter';
import { insetColumn, takeLeft } from './columns';
import type { LayoutContext } from './context';
import type { FigureName, TableCells, TableContent } from './tableContent';
import { CELL_PADDING, COLUMN_GAP, TEXT_STYLES } from './theme';

export interface TableColumns {
  lineNumber: Column;
  description: Column;
  figures: { name: FigureName; column: Column }[];
}

const LINE_NUMBER_GAP = 10;
/** A long unit or tax label wraps. Money never does. */
const WIDTH_LIMITS: Record<keyof Omit<TableCells, 'description'>, [min: number, max: number]> = {
  lineNumber: [12, Infinity],
  quantity: [36, 72],
  unitPrice: [52, Infinity],
  taxRate: [28, 46],
  amount: [56, Infinity],
};

/** Makes each column as wide as its widest cell, and gives the rest to the description. */
export function calculateTableColumns(
  { typesetter, content }: LayoutContext,
  table: TableContent,
): TableColumns {
  const rows = table.sections.flatMap((section) => section.rows);

  function measureColumn(name: keyof typeof WIDTH_LIMITS): number {
    const [minWidth, maxWidth] = WIDTH_LIMITS[name];
    const cells = rows.map((row) => row.cells[name]);
    const cellWidth = typesetter.measureWidth(cells, TEXT_STYLES.body);
    const headingWidth = typesetter.measureWidth([table.headings[name]], TEXT_STYLES.label);
    return Math.min(maxWidth, Math.max(minWidth, cellWidth, headingWidth));
  }

  const inner = insetColumn(content, CELL_PADDING);
  const figures: TableColumns['figures'] = [];
  let right = inner.x + inner.width;
  for (const name of [...table.figureNames].reverse()) {
    const width = measureColumn(name);
    figures.unshift({ name, column: { x: right - width, width, align: 'right' } });
    right -= width + COLUMN_GAP;
  }
  const lineNumber = takeLeft(inner, measureColumn('lineNumber'));
  const left = lineNumber.x + lineNumber.width + LINE_NUMBER_GAP;
  return { lineNumber, description: { x: left, width: right - left, align: 'left' }, figures };
}
