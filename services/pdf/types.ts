import type { FontWeight } from '@/device/documentFonts/types';

/** A PNG or JPEG with its size in pixels. It may be transparent. */
export interface DocumentLogo {
  dataUri: string;
  width: number;
  height: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In points (1/72 inch), measured from the top left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

export interface TextStyle {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  color: string;
  /** Text in this style is never the last on a page. */
  keepWithNext?: boolean;
}

export type TextAlign = 'left' | 'right';
export type TextDirection = 'ltr' | 'rtl';

/** One run of text on one line. */
export interface TextItem extends Box {
  kind: 'text';
  text: string;
  style: TextStyle;
  /** The edge to draw from, because kerning changes the drawn width slightly. */
  align: TextAlign;
  direction: TextDirection;
  /** True when the run needs a system font. `width` is then an estimate that painters enforce. */
  isFallback: boolean;
}

export interface RectangleItem extends Box {
  kind: 'rectangle';
  color: string;
  radius: number;
}

export interface ImageItem extends Box {
  kind: 'image';
  dataUri: string;
}

export type PageItem = TextItem | RectangleItem | ImageItem;

export interface DocumentLayout {
  title: string;
  author: string;
  language: string;
  paper: Size;
  /** The items of each page, in reading and painting order. */
  pages: PageItem[][];
}
