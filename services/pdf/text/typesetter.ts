import type { TextAlign, TextItem, TextStyle } from '../types';
import type { FontMetrics } from './fontMetrics';
import { measureText } from './measure';
import { detectDirection, splitRuns } from './runs';
import { splitParagraphs, wrapParagraph } from './wrap';

export interface Column {
  x: number;
  width: number;
  align: TextAlign;
}

export interface TextBlock {
  items: TextItem[];
  height: number;
}

/** Measures and positions styled text in points. */
export class Typesetter {
  private readonly metrics: FontMetrics;

  constructor(metrics: FontMetrics) {
    this.metrics = metrics;
  }

  /** The width of the widest of `texts` when none is wrapped. */
  measureWidth(texts: readonly string[], style: TextStyle): number {
    const widths = this.metrics[style.weight];
    return Math.max(0, ...texts.map((text) => measureText(text, widths))) * style.fontSize;
  }

  /** Reduces the font size of `style` until `text` fits `width`, down to `minFontSize`. */
  shrinkToFit(text: string, style: TextStyle, width: number, minFontSize: number): TextStyle {
    const fittingScale = width / this.measureWidth([text], style);
    const scale = Math.min(1, Math.max(fittingScale, minFontSize / style.fontSize));
    return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
  }

  /** Wraps `text` into `column`, starting at y = 0. Empty text has no height. */
  layoutText(text: string, style: TextStyle, column: Column): TextBlock {
    const items: TextItem[] = [];
    if (text === '') return { items, height: 0 };

    const { fontSize, lineHeight: height } = style;
    const widths = this.metrics[style.weight];
    let y = 0;
    for (const paragraph of splitParagraphs(text)) {
      const direction = detectDirection(paragraph);
      const lines = wrapParagraph(paragraph, column.width / fontSize, widths);
      const align = direction === 'rtl' && lines.length > 1 ? 'right' : column.align;
      for (const line of lines) {
        let x = column.x;
        if (align === 'right') x += column.width - measureText(line, widths) * fontSize;
        for (const run of splitRuns(line, direction, widths)) {
          const width = measureText(run.text, widths) * fontSize;
          items.push({ kind: 'text', x, y, width, height, style, align, direction, ...run });
          x += width;
        }
        y += height;
      }
    }
    return { items, height: y };
  }
}
