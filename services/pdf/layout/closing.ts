import type { Column } from '../text/typesetter';
import type { TextStyle } from '../types';
import {
  createDivider,
  createSpacer,
  joinColumns,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import { takeLeft } from './columns';
import type { LayoutContext } from './context';
import { BLOCK_GAP, COLORS, COLUMN_GAP, TEXT_STYLES } from './theme';

const MAX_SIGNATURE_WIDTH = 220;
const DATE_WIDTH = 80;
const HANDWRITING_HEIGHT = 28;
/** The signature never starts a page: this much of the text above it moves with it. */
const TEXT_HEIGHT_KEPT_WITH_SIGNATURE = BLOCK_GAP + 2 * TEXT_STYLES.body.lineHeight;

function layoutTitledText(
  { typesetter }: LayoutContext,
  title: string,
  text: string,
  style: TextStyle,
  column: Column,
): Block {
  if (text === '') return createSpacer(0);
  return stackBlocks([
    padBlock(typesetter.layoutText(title, TEXT_STYLES.heading, column), 0, 2),
    typesetter.layoutText(text, style, column),
    createSpacer(12),
  ]);
}

function layoutBlankField({ typesetter }: LayoutContext, caption: string, column: Column): Block {
  return stackBlocks([
    padBlock(createDivider(column, COLORS.muted), HANDWRITING_HEIGHT, 3),
    typesetter.layoutText(caption, TEXT_STYLES.caption, column),
  ]);
}

function layoutAcceptance(context: LayoutContext, column: Column): Block {
  const { acceptance, signature, signatureDate } = context.locale.wording;
  const signatureWidth = Math.min(MAX_SIGNATURE_WIDTH, column.width - COLUMN_GAP - DATE_WIDTH);
  const dateColumn = { ...column, x: column.x + signatureWidth + COLUMN_GAP, width: DATE_WIDTH };
  return stackBlocks([
    context.typesetter.layoutText(acceptance, TEXT_STYLES.heading, column),
    joinColumns([
      layoutBlankField(context, signature, takeLeft(column, signatureWidth)),
      layoutBlankField(context, signatureDate, dateColumn),
    ]),
  ]);
}

/** The note, the terms and the line to sign. */
export function layoutClosing(context: LayoutContext, column: Column): Block {
  const { document, locale } = context;
  const text = stackBlocks([
    layoutTitledText(context, locale.wording.note, document.note, TEXT_STYLES.body, column),
    layoutTitledText(context, locale.wording.terms, document.terms, TEXT_STYLES.detail, column),
  ]);
  return {
    ...stackBlocks([text, layoutAcceptance(context, column)]),
    tailTop: Math.max(0, text.height - TEXT_HEIGHT_KEPT_WITH_SIGNATURE),
  };
}
