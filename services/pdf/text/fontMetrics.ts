import type { FontWeight } from '@/device/documentFonts/types';

/** The advance width in em of each code point that a font covers. */
export type AdvanceWidths = ReadonlyMap<number, number>;
export type FontMetrics = Record<FontWeight, AdvanceWidths>;

const SEGMENTED_COVERAGE_FORMAT = 12;

function findTableOffset(font: DataView, tag: string): number {
  const tagValue = [...tag].reduce((value, letter) => value * 256 + letter.charCodeAt(0), 0);
  const tableCount = font.getUint16(4);
  for (let index = 0; index < tableCount; index++) {
    const recordOffset = 12 + index * 16;
    if (font.getUint32(recordOffset) === tagValue) return font.getUint32(recordOffset + 8);
  }
  throw new Error(`The font has no ${tag} table`);
}

function findCharacterMapOffset(font: DataView): number {
  const cmapOffset = findTableOffset(font, 'cmap');
  const subtableCount = font.getUint16(cmapOffset + 2);
  for (let index = 0; index < subtableCount; index++) {
    const subtableOffset = cmapOffset + font.getUint32(cmapOffset + 8 + index * 8);
    if (font.getUint16(subtableOffset) === SEGMENTED_COVERAGE_FORMAT) return subtableOffset;
  }
  throw new Error(`The font has no cmap subtable of format ${SEGMENTED_COVERAGE_FORMAT}`);
}

/** Reads the cmap and hmtx tables of a TrueType file, so that phones need no font library. */
export function readAdvanceWidths(bytes: Uint8Array): AdvanceWidths {
  const font = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const unitsPerEm = font.getUint16(findTableOffset(font, 'head') + 18);
  const metricCount = font.getUint16(findTableOffset(font, 'hhea') + 34);
  const metricsOffset = findTableOffset(font, 'hmtx');
  const mapOffset = findCharacterMapOffset(font);
  const groupCount = font.getUint32(mapOffset + 12);

  const widths = new Map<number, number>();
  for (let index = 0; index < groupCount; index++) {
    const groupOffset = mapOffset + 16 + index * 12;
    const firstCodePoint = font.getUint32(groupOffset);
    const lastCodePoint = font.getUint32(groupOffset + 4);
    const firstGlyphId = font.getUint32(groupOffset + 8);
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      // Glyphs after the last metric share its width.
      const metricIndex = Math.min(firstGlyphId + codePoint - firstCodePoint, metricCount - 1);
      widths.set(codePoint, font.getUint16(metricsOffset + metricIndex * 4) / unitsPerEm);
    }
  }
  return widths;
}
