export const FONT_WEIGHTS = ['regular', 'semibold'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export const CSS_FONT_WEIGHTS: Record<FontWeight, number> = { regular: 400, semibold: 600 };

/** One TrueType file, as bytes for measuring and embedding and as a data URI for HTML. */
export interface FontFile {
  bytes: Uint8Array;
  dataUri: string;
}

export type DocumentFonts = Record<FontWeight, FontFile>;
