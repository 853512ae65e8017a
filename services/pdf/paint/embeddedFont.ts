import { create, type Font } from 'fontkit';

import { memoizeByIdentity } from '@/utils/memoize';

const FIGURE = /^[\d\s.,%−$£€]+$/;
/** None of these changes a figure in Noto Sans, yet they took a quarter of a long document's time. */
const FIGURE_FEATURES = { ccmp: false, liga: false, kern: false, mark: false, mkmk: false };

/** Decoding a font's tables takes longer than painting a page, so documents share the result. */
export const parseFont = memoizeByIdentity((bytes: Uint8Array): Font => {
  const font = create(bytes) as Font;
  const layout: Font['layout'] = (word) =>
    FIGURE.test(word) ? font.layout(word, FIGURE_FEATURES, 'latn') : font.layout(word);
  return Object.assign(Object.create(font) as Font, { layout });
});
