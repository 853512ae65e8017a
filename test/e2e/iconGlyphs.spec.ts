import { expect, test } from '@playwright/test';

import { ICON_GLYPHS } from '@/styles/iconGlyphs';

test("each icon's code point draws the glyph that the font has under that name", async () => {
  const { openSync } = await import('fontkit');
  const font = openSync(
    require.resolve('@expo-google-fonts/material-icons/400Regular/MaterialIcons_400Regular.ttf'),
  );
  const mismatches = Object.entries(ICON_GLYPHS).filter(([name, codePoint]) => {
    const [ligatureGlyph] = font.layout(name.replaceAll('-', '_')).glyphs;
    return ligatureGlyph.id !== font.glyphForCodePoint(codePoint).id;
  });
  expect(mismatches).toEqual([]);
});
