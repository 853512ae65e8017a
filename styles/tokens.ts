export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { control: 8, card: 12, pill: 999 } as const;
export const fontFamily = { regular: 'NotoSans-Regular', semibold: 'NotoSans-SemiBold' } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
const MAX_CONTENT_WIDTH = 720;
export const TABLET_MIN_WIDTH = 740;
/** iOS scales text up to 3.57 times, at which a footer alone fills the space above the keyboard. */
export const MAX_FONT_SCALE = 2;

// Noto Sans has equal-width digits by default, so amounts line up without a font variant.
export const typography = {
  pill: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: fontFamily.semibold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fontFamily.semibold, fontSize: 20, lineHeight: 28 },
  amount: { fontFamily: fontFamily.semibold, fontSize: 32, lineHeight: 42 },
} as const;
export type TextVariant = keyof typeof typography;

/** Centers content and caps its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
