// Draws the icon files in assets/ and public/. Run with `npx tsx scripts/generateIcons.ts`.
import sharp from 'sharp';

/** A "C" around a check mark, above a snapped chalk line, on a 1024 px canvas. */
const MARK = `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M618 246A240 240 0 1 0 700 614" stroke="#FFFFFF" stroke-width="100"/>
    <path d="M440 466l84 84 236-236" stroke="#FFD257" stroke-width="80"/>
    <path d="M252 828H600M660 828H704M764 828H772" stroke="#BFE6F2" stroke-width="32"/>
  </g>`;

async function writeIcon(filePath: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png().toFile(filePath);
}

function drawTile(cornerRadius: number): string {
  return `<rect width="1024" height="1024" rx="${cornerRadius}" fill="#0A7EA4"/>${MARK}`;
}

void writeIcon('assets/icon.png', 1024, drawTile(0));
void writeIcon('assets/logo.png', 512, drawTile(228));
void writeIcon('public/app-icon.png', 512, drawTile(0));
// Android masks an adaptive icon down to its central 61%.
void writeIcon(
  'assets/adaptive-icon.png',
  1024,
  `<g transform="translate(184 184) scale(.64)">${MARK}</g>`,
);
