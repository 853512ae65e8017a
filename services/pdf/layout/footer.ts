import type { Block } from './blocks';
import type { LayoutContext } from './context';
import { layoutLabeledValue } from './labeledValue';
import { TEXT_STYLES } from './theme';

export function layoutFooter(context: LayoutContext, pageNumber: number, pageCount: number): Block {
  const { document, locale, typesetter, content, reference } = context;
  const row = {
    label: document.showFreePlanFooter ? locale.wording.freePlanFooter : '',
    labelStyle: TEXT_STYLES.caption,
    value: `${reference} · ${locale.wording.formatPageNumber(pageNumber, pageCount)}`,
    valueStyle: TEXT_STYLES.caption,
  };
  return layoutLabeledValue(typesetter, row, content);
}
