import { CSS_FONT_WEIGHTS, FONT_WEIGHTS, type DocumentFonts } from '@/device/documentFonts/types';

import type { DocumentLayout, Size } from '../types';
import { escapeHtml, renderPageSvg } from './svg';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
/** WebKit and Chromium both add a blank page after an SVG that is as tall as the paper. */
const PRINT_HEIGHT_REDUCTION = 24;

// Without ligatures, "fi" can be searched and copied from the printed file as two letters.
const TEXT_CSS = `text {
  font-family: DocumentFont, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  text-rendering: geometricPrecision;
  white-space: pre;
}`;

const PREVIEW_CSS = `html { background: transparent; -webkit-text-size-adjust: none; }
body { max-width: 900px; margin: 0 auto; padding: 12px 12px 1px; }
svg {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  background: #fff;
  border-radius: 2px;
  box-shadow: 0 1px 4px rgba(0, 0, 0, 0.25);
}`;

function renderFontFaces(fonts: DocumentFonts): string {
  return FONT_WEIGHTS.map(
    (weight) => `@font-face {
  font-family: DocumentFont;
  font-weight: ${CSS_FONT_WEIGHTS[weight]};
  font-display: swap;
  src: url(${fonts[weight].dataUri});
}`,
  ).join('\n');
}

function renderHtml(
  layout: DocumentLayout,
  fonts: DocumentFonts,
  pageSize: Size,
  css: string,
): string {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(layout.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(layout.title)}</title>
<style>
${renderFontFaces(fonts)}
${TEXT_CSS}
${css}
</style>
</head>
<body>${layout.pages.map((items) => renderPageSvg(items, pageSize)).join('')}</body>
</html>`;
}

/** White sheets that scale to the width of the viewport. */
export function paintPreviewHtml(layout: DocumentLayout, fonts: DocumentFonts): string {
  return renderHtml(layout, fonts, layout.paper, PREVIEW_CSS);
}

/** One SVG for each sheet of paper, for a web view to print. */
export function paintPrintHtml(layout: DocumentLayout, fonts: DocumentFonts): string {
  const { width, height } = layout.paper;
  // The width is relative because the engines print a CSS point at different scales.
  const css = `@page { size: ${width}pt ${height}pt; margin: 0; }
body { margin: 0; }
svg { display: block; width: 100%; break-inside: avoid; }
svg + svg { break-before: page; }`;
  return renderHtml(layout, fonts, { width, height: height - PRINT_HEIGHT_REDUCTION }, css);
}
