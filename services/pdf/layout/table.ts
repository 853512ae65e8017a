import {
  createDivider,
  createPanel,
  joinColumns,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import { insetColumn } from './columns';
import type { LayoutContext } from './context';
import { layoutLabeledValue } from './labeledValue';
import type { FlowBlock } from './pagination';
import { calculateTableColumns, type TableColumns } from './tableColumns';
import {
  createTableContent,
  type TableCells,
  type TableRow,
  type TableSection,
} from './tableContent';
import { BLOCK_GAP, CELL_PADDING, TEXT_STYLES } from './theme';

/** A row that splits carries at least this many lines of its description to its last page. */
const MIN_TAIL_LINE_COUNT = 2;

function layoutColumnHeadings(
  { typesetter, content }: LayoutContext,
  columns: TableColumns,
  headings: TableCells,
): Block {
  const { label } = TEXT_STYLES;
  const cells = joinColumns([
    typesetter.layoutText(headings.lineNumber, label, columns.lineNumber),
    typesetter.layoutText(headings.description, label, columns.description),
    ...columns.figures.map(({ name, column }) =>
      typesetter.layoutText(headings[name], label, column),
    ),
  ]);
  return createPanel(cells, content, 4.5);
}

function layoutRow(
  { typesetter, locale, content }: LayoutContext,
  columns: TableColumns,
  { line, cells }: TableRow,
): Block {
  const { body, bodyMuted, detail, caption, captionAccent } = TEXT_STYLES;
  const { lineTypes, optionalLine } = locale.wording;
  const description = typesetter.layoutText(cells.description, body, columns.description);
  const row = joinColumns([
    typesetter.layoutText(cells.lineNumber, detail, columns.lineNumber),
    stackBlocks([
      description,
      typesetter.layoutText(lineTypes[line.type], caption, columns.description),
      typesetter.layoutText(line.optional ? optionalLine : '', captionAccent, columns.description),
    ]),
    ...columns.figures.map(({ name, column }) =>
      typesetter.layoutText(cells[name], line.optional ? bodyMuted : body, column),
    ),
  ]);
  const tailTop = Math.max(0, description.height - MIN_TAIL_LINE_COUNT * body.lineHeight);
  return stackBlocks([padBlock({ ...row, tailTop }, 5, 4), createDivider(content)]);
}

function layoutSectionTitle({ typesetter, content }: LayoutContext, title: string): Block {
  const column = insetColumn(content, CELL_PADDING);
  const text = typesetter.layoutText(title, TEXT_STYLES.sectionTitle, column);
  return stackBlocks([padBlock(text, 8, 4), createDivider(content)]);
}

function layoutSectionSubtotal(
  { typesetter, locale, content }: LayoutContext,
  section: TableSection,
): Block {
  const row = {
    label: `${locale.wording.subtotal} · ${section.title}`,
    labelStyle: TEXT_STYLES.bodyMuted,
    value: locale.formatMoney(section.subtotal),
    valueStyle: TEXT_STYLES.bodyStrong,
  };
  const column = insetColumn({ ...content, align: 'right' }, CELL_PADDING);
  return padBlock(layoutLabeledValue(typesetter, row, column), 6, 2);
}

/** One block for each row. The title is part of the first, and the subtotal part of the last. */
function layoutSection(
  context: LayoutContext,
  columns: TableColumns,
  columnHeadings: Block,
  section: TableSection,
): FlowBlock[] {
  const rows = section.rows.map((row) => layoutRow(context, columns, row));
  if (section.title === '') return rows.map((row) => ({ ...row, pageHeading: columnHeadings }));

  const continuedTitle = `${section.title} (${context.locale.wording.continued})`;
  const continuedHeading = stackBlocks([
    columnHeadings,
    layoutSectionTitle(context, continuedTitle),
  ]);
  return rows.map((row, index) => {
    const isFirst = index === 0;
    const hasSubtotal = index === rows.length - 1 && section.subtotal > 0;
    const block = stackBlocks([
      ...(isFirst ? [layoutSectionTitle(context, section.title)] : []),
      row,
      ...(hasSubtotal ? [layoutSectionSubtotal(context, section)] : []),
    ]);
    return { ...block, pageHeading: isFirst ? columnHeadings : continuedHeading };
  });
}

export function layoutTable(context: LayoutContext): FlowBlock[] {
  const table = createTableContent(context);
  const columns = calculateTableColumns(context, table);
  const headings = layoutColumnHeadings(context, columns, table.headings);
  return table.sections
    .flatMap((section) => layoutSection(context, columns, headings, section))
    .map((row, index) => (index === 0 ? { ...row, marginTop: BLOCK_GAP } : row));
}
