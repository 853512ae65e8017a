import type { Column } from '../text/typesetter';
import { joinColumns, padBlock, stackBlocks, type Block } from './blocks';
import { takeLeft, takeRight } from './columns';
import { layoutContactDetails } from './contactDetails';
import type { LayoutContext } from './context';
import { BLOCK_GAP, TEXT_STYLES } from './theme';

const TOTAL_COLUMN_WIDTH = 130;
const MIN_TOTAL_FONT_SIZE = 8;

function layoutCustomer(context: LayoutContext, column: Column): Block {
  const { typesetter, locale } = context;
  const { job } = context.document;
  const details = {
    address: job.billingAddress,
    phone: job.customerPhone,
    email: job.customerEmail,
    taxId: job.customerTaxId,
  };
  return stackBlocks([
    typesetter.layoutText(locale.wording.customer, TEXT_STYLES.label, column),
    typesetter.layoutText(job.customerName, TEXT_STYLES.name, column),
    layoutContactDetails(context, details, column),
  ]);
}

function layoutJob({ document, locale, typesetter }: LayoutContext, column: Column): Block {
  return stackBlocks([
    typesetter.layoutText(locale.wording.job, TEXT_STYLES.label, column),
    typesetter.layoutText(document.job.title, TEXT_STYLES.name, column),
    typesetter.layoutText(document.job.siteAddress, TEXT_STYLES.detail, column),
  ]);
}

function layoutHeadlineTotal({ totals, locale, typesetter }: LayoutContext, column: Column): Block {
  const label = locale.wording.totalAmount + locale.currencySuffix;
  const total = locale.formatMoney(totals.total);
  const style = typesetter.shrinkToFit(
    total,
    TEXT_STYLES.headlineAmount,
    column.width,
    MIN_TOTAL_FONT_SIZE,
  );
  return stackBlocks([
    typesetter.layoutText(label, TEXT_STYLES.label, column),
    typesetter.layoutText(total, style, column),
  ]);
}

/** Customer, job and total, side by side. */
export function layoutParties(context: LayoutContext): Block {
  const { content } = context;
  const width = (content.width - TOTAL_COLUMN_WIDTH) / 2 - BLOCK_GAP;
  const columns = joinColumns([
    layoutCustomer(context, takeLeft(content, width)),
    layoutJob(context, { x: content.x + width + BLOCK_GAP, width, align: 'left' }),
    layoutHeadlineTotal(context, takeRight(content, TOTAL_COLUMN_WIDTH)),
  ]);
  return padBlock(columns, 12, 0);
}
