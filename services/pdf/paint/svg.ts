import { CSS_FONT_WEIGHTS } from '@/device/documentFonts/types';

import type { Box, PageItem, Size, TextItem } from '../types';
import { canStretchText, getBaselineY } from './textGeometry';

type Attributes = Record<string, string | number>;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

function renderElement(tag: string, attributes: Attributes, innerHtml = ''): string {
  let html = `<${tag}`;
  for (const [name, value] of Object.entries(attributes)) {
    const text = typeof value === 'number' ? Math.round(value * 100) / 100 : escapeHtml(value);
    html += ` ${name}="${text}"`;
  }
  return `${html}>${innerHtml}</${tag}>`;
}

function getTextPlacement(item: TextItem): Attributes {
  const { x, width, align, direction, isFallback } = item;
  if (!isFallback) return align === 'left' ? { x } : { x: x + width, 'text-anchor': 'end' };
  return {
    // Only the middle anchor means the same in both directions.
    x: x + width / 2,
    'text-anchor': 'middle',
    direction,
    textLength: width,
    lengthAdjust: canStretchText(item) ? 'spacingAndGlyphs' : 'spacing',
  };
}

function renderText(item: TextItem): string {
  const attributes = {
    ...getTextPlacement(item),
    y: getBaselineY(item),
    'font-size': item.style.fontSize,
    'font-weight': CSS_FONT_WEIGHTS[item.style.weight],
    fill: item.style.color,
  };
  return renderElement('text', attributes, escapeHtml(item.text));
}

function renderItem(item: PageItem): string {
  if (item.kind === 'text') return renderText(item);
  const box: Box = { x: item.x, y: item.y, width: item.width, height: item.height };
  return item.kind === 'image'
    ? renderElement('image', { ...box, href: item.dataUri })
    : renderElement('rect', { ...box, rx: item.radius, fill: item.color });
}

/** Renders one page as an inline SVG that shows the area of `size` from the top left corner. */
export function renderPageSvg(items: readonly PageItem[], size: Size): string {
  const viewBox = `0 0 ${size.width} ${size.height}`;
  return renderElement('svg', { viewBox }, items.map(renderItem).join('\n'));
}
