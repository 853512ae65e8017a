// The shipped fonts, read with Node for tests of the layout and the HTML painter.
import { readFileSync } from 'node:fs';

import { readAdvanceWidths } from '@/services/pdf/text/fontMetrics';

function readFont(variant) {
  const bytes = readFileSync(
    require.resolve(`@expo-google-fonts/noto-sans/${variant}/NotoSans_${variant}.ttf`),
  );
  return { bytes, dataUri: `data:font/ttf;base64,${bytes.toString('base64')}` };
}

export const FONTS = { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };

export const FONT_METRICS = {
  regular: readAdvanceWidths(FONTS.regular.bytes),
  semibold: readAdvanceWidths(FONTS.semibold.bytes),
};
