import type { Column } from '../text/typesetter';
import type { DocumentLogo } from '../types';
import {
  createDivider,
  createSpacer,
  joinColumns,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import { takeLeft, takeRight } from './columns';
import { layoutContactDetails } from './contactDetails';
import type { LayoutContext } from './context';
import { layoutLabeledValue, measureLabeledValue } from './labeledValue';
import { BLOCK_GAP, TEXT_STYLES } from './theme';

const TITLE_COLUMN_WIDTH = 200;
const MIN_TITLE_FONT_SIZE = 16;
const MAX_LOGO_WIDTH = 220;
const MAX_LOGO_HEIGHT = 72;
/** Limiting the area gives wide, square and tall logos a similar visual weight. */
const MAX_LOGO_AREA = 4800;

function layoutLogo(logo: DocumentLogo, { x }: Column): Block {
  const scale = Math.min(
    MAX_LOGO_WIDTH / logo.width,
    MAX_LOGO_HEIGHT / logo.height,
    Math.sqrt(MAX_LOGO_AREA / (logo.width * logo.height)),
  );
  const width = logo.width * scale;
  const height = logo.height * scale;
  return { items: [{ kind: 'image', x, y: 0, width, height, dataUri: logo.dataUri }], height };
}

function layoutCompany(context: LayoutContext, logo: DocumentLogo | null, column: Column): Block {
  const { company } = context.document;
  const nameStyle = logo ? TEXT_STYLES.name : TEXT_STYLES.letterhead;
  return stackBlocks([
    ...(logo ? [layoutLogo(logo, column)] : []),
    padBlock(context.typesetter.layoutText(company.name, nameStyle, column), 7, 1),
    layoutContactDetails(context, company, column),
  ]);
}

function layoutDates({ document, locale, typesetter }: LayoutContext, column: Column): Block {
  const rows = (['issueDate', 'validUntil'] as const).flatMap((field) => {
    const day = document[field];
    if (day === null) return [];
    return {
      label: locale.wording[field],
      labelStyle: TEXT_STYLES.detail,
      value: locale.formatDay(day),
      valueStyle: TEXT_STYLES.detailValue,
    };
  });
  const width = Math.max(...rows.map((row) => measureLabeledValue(typesetter, row)));
  const datesColumn: Column = { ...takeRight(column, width), align: 'left' };
  return stackBlocks(rows.map((row) => layoutLabeledValue(typesetter, row, datesColumn)));
}

function layoutTitle(context: LayoutContext, column: Column): Block {
  const { typesetter, reference } = context;
  const { title } = context.locale;
  const style = typesetter.shrinkToFit(title, TEXT_STYLES.title, column.width, MIN_TITLE_FONT_SIZE);
  return stackBlocks([
    typesetter.layoutText(title, style, column),
    typesetter.layoutText(reference, TEXT_STYLES.reference, column),
    createSpacer(6),
    layoutDates(context, column),
  ]);
}

/** The letterhead: logo and company on the left; title, number and dates on the right. */
export function layoutHeader(context: LayoutContext, logo: DocumentLogo | null): Block {
  const { content } = context;
  const companyColumn = takeLeft(content, content.width - TITLE_COLUMN_WIDTH - BLOCK_GAP);
  return stackBlocks([
    joinColumns([
      layoutCompany(context, logo, companyColumn),
      layoutTitle(context, takeRight(content, TITLE_COLUMN_WIDTH)),
    ]),
    createSpacer(12),
    createDivider(content),
  ]);
}
