import type { Column } from '../text/typesetter';
import type { DocumentLogo, Size, TextStyle } from '../types';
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
import { BLOCK_GAP, COLUMN_GAP, TEXT_STYLES } from './theme';

const TITLE_COLUMN_WIDTH = 200;
const MIN_TITLE_FONT_SIZE = 16;
const MAX_LOGO_WIDTH = 220;
const MAX_LOGO_HEIGHT = 76;
/** Limiting the area gives wide, square and tall logos a similar visual weight. */
const MAX_LOGO_AREA = 5400;
/** A logo up to this wide stands beside the company's details, and a wider one above them. */
const MAX_SIDE_LOGO_WIDTH = 90;

function calculateLogoSize({ width, height }: DocumentLogo): Size {
  const scale = Math.min(
    MAX_LOGO_WIDTH / width,
    MAX_LOGO_HEIGHT / height,
    Math.sqrt(MAX_LOGO_AREA / (width * height)),
  );
  return { width: width * scale, height: height * scale };
}

function layoutCompanyText(context: LayoutContext, nameStyle: TextStyle, column: Column): Block {
  const { company } = context.document;
  return stackBlocks([
    context.typesetter.layoutText(company.name, nameStyle, column),
    layoutContactDetails(context, company, column),
  ]);
}

function layoutCompany(context: LayoutContext, logo: DocumentLogo | null, column: Column): Block {
  // The padding puts the name on the title's baseline.
  if (!logo) return padBlock(layoutCompanyText(context, TEXT_STYLES.letterhead, column), 7, 0);

  const { width, height } = calculateLogoSize(logo);
  const image: Block = {
    items: [{ kind: 'image', x: column.x, y: 0, width, height, dataUri: logo.dataUri }],
    height,
  };
  if (width > MAX_SIDE_LOGO_WIDTH) {
    return stackBlocks([
      image,
      createSpacer(9),
      layoutCompanyText(context, TEXT_STYLES.name, column),
    ]);
  }
  const sideColumn: Column = {
    ...takeRight(column, column.width - width - COLUMN_GAP),
    align: 'left',
  };
  const text = layoutCompanyText(context, TEXT_STYLES.name, sideColumn);
  return joinColumns([image, padBlock(text, Math.max(0, height - text.height) / 2, 0)]);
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
