import type { PaperSize } from '@/models/company';

import type { Size, TextStyle } from '../types';

/** Whole points, because expo-print takes integers on Android. */
export const PAPER_DIMENSIONS: Record<PaperSize, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN = 48;
/** The space between the content and the footer, which starts at the bottom margin. */
export const FOOTER_GAP = 10;
export const CELL_PADDING = 8;
export const COLUMN_GAP = 14;
export const BLOCK_GAP = 20;

/** Paper is always white, so these do not follow the app's light or dark theme. */
export const COLORS = {
  text: '#18212B',
  muted: '#5B6570',
  accent: '#0A5C7A',
  tint: '#EDF3F6',
  divider: '#DCE1E5',
};

export const TEXT_STYLES = {
  title: { weight: 'semibold', fontSize: 25, lineHeight: 32, color: COLORS.text },
  letterhead: { weight: 'semibold', fontSize: 17, lineHeight: 23, color: COLORS.accent },
  headlineAmount: { weight: 'semibold', fontSize: 19, lineHeight: 25, color: COLORS.accent },
  name: { weight: 'semibold', fontSize: 11, lineHeight: 16, color: COLORS.text },
  reference: { weight: 'semibold', fontSize: 10.5, lineHeight: 15, color: COLORS.accent },
  sectionTitle: {
    weight: 'semibold',
    fontSize: 10.5,
    lineHeight: 15,
    color: COLORS.accent,
    keepWithNext: true,
  },
  totalLabel: { weight: 'semibold', fontSize: 11, lineHeight: 18, color: COLORS.text },
  totalAmount: { weight: 'semibold', fontSize: 13, lineHeight: 18, color: COLORS.accent },
  body: { weight: 'regular', fontSize: 9.5, lineHeight: 13, color: COLORS.text },
  bodyStrong: { weight: 'semibold', fontSize: 9.5, lineHeight: 13, color: COLORS.text },
  bodyMuted: { weight: 'regular', fontSize: 9.5, lineHeight: 13, color: COLORS.muted },
  detail: { weight: 'regular', fontSize: 9, lineHeight: 13, color: COLORS.muted },
  detailValue: { weight: 'regular', fontSize: 9, lineHeight: 13, color: COLORS.text },
  label: { weight: 'semibold', fontSize: 8.5, lineHeight: 13, color: COLORS.muted },
  heading: {
    weight: 'semibold',
    fontSize: 9.5,
    lineHeight: 13,
    color: COLORS.text,
    keepWithNext: true,
  },
  caption: { weight: 'regular', fontSize: 8, lineHeight: 11, color: COLORS.muted },
  captionAccent: { weight: 'semibold', fontSize: 8, lineHeight: 11, color: COLORS.accent },
} satisfies Record<string, TextStyle>;
