import { mkdir, writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { COLORS } from '../../src/constants/theme';
import { buildSvg, drawArc, drawCircle, type Drawing, drawText, translateContent } from './drawing';

const OUTPUT_DIRECTORY = 'assets/brand';
const { accent, onAccent, warning } = COLORS.light;
const ICON_GRADIENT = `<linearGradient id="ground" x2="0.6" y2="1">
  <stop stop-color="#2B8CFF"/><stop offset="1" stop-color="#0850BE"/></linearGradient>`;

/** A Q in a box of 100: a freshness ring around a position dot, and a tail where the ring opens. */
function drawMark(ringColor: string, dotColor: string, scale = 1): string {
  const stroke = `stroke="${ringColor}" stroke-width="14" stroke-linecap="round"`;
  const ring = `<g transform="rotate(174)">${drawArc(38, 282 / 360, stroke)}</g>`;
  const tail = `<path d="M22 22L39 39" ${stroke}/>`;
  return `<g transform="scale(${scale})">${ring}${tail}${drawCircle(14, dotColor)}</g>`;
}

function drawSquare(name: string, content: string): Drawing {
  return { name, width: 100, height: 100, content };
}

function drawIconGround(cornerRadius: number): string {
  return `${ICON_GRADIENT}<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;
}

/** Android 12 masks the splash image to a circle, so the content keeps clear of the corners. */
async function drawSplash(scheme: 'light' | 'dark'): Promise<Drawing> {
  const wordmark = await drawText('Quanh', 17, COLORS[scheme].text);
  return drawSquare(
    `splash-${scheme}`,
    translateContent(drawMark(COLORS[scheme].accent, warning, 0.52), 0, -14) +
      translateContent(wordmark.content, 0, 27),
  );
}

function rasterizeDrawing(drawing: Drawing, sizePx: number): Sharp {
  return sharp(Buffer.from(buildSvg(drawing, sizePx / drawing.width))).png({ compressionLevel: 9 });
}

export async function writeBrandImages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const mark = drawSquare('mark', drawMark(accent, warning));
  await writeFile(`${OUTPUT_DIRECTORY}/mark.svg`, buildSvg(mark, 1));

  // The App Store refuses an icon with an alpha channel.
  const icon = drawSquare('icon', drawIconGround(0) + drawMark(onAccent, warning, 0.66));
  await rasterizeDrawing(icon, 1024).removeAlpha().toFile(`${OUTPUT_DIRECTORY}/icon.png`);

  const outputs: [Drawing, number][] = [
    // An adaptive icon is safe only inside a circle of 61% of its width.
    [drawSquare('adaptive-foreground', drawMark(onAccent, warning, 0.45)), 1024],
    [drawSquare('adaptive-monochrome', drawMark(onAccent, onAccent, 0.45)), 1024],
    [drawSquare('notification-icon', drawMark(onAccent, onAccent, 0.92)), 96],
    [drawSquare('favicon', drawIconGround(22) + drawMark(onAccent, warning, 0.74)), 64],
    [await drawSplash('light'), 800],
    [await drawSplash('dark'), 800],
  ];
  for (const [drawing, sizePx] of outputs) {
    await rasterizeDrawing(drawing, sizePx).toFile(`${OUTPUT_DIRECTORY}/${drawing.name}.png`);
  }
}
