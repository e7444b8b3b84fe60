import * as mdiPaths from '@mdi/js';
import sharp from 'sharp';
import { FONTS } from '../../src/constants/theme';
import type { IconName } from '../../src/models/icon';

/** An SVG fragment in a box of `width` by `height` whose centre is the origin. */
export interface Drawing {
  name: string;
  width: number;
  height: number;
  content: string;
}

const MDI_PATHS: Record<string, string | undefined> = { ...mdiPaths };
const MDI_VIEW_SIZE = 24;
/** Text is rasterized this many times larger than its size, then scaled down with the drawing. */
const TEXT_OVERSAMPLING = 12;

export function drawCircle(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}"/>`;
}

/** Draws `share` of a circle, clockwise from the top. `attributes` give the stroke. */
export function drawArc(radius: number, share: number, attributes: string): string {
  const length = 2 * Math.PI * radius;
  return `<circle r="${radius}" fill="none" transform="rotate(-90)"
    stroke-dasharray="${length * share} ${length}" ${attributes}/>`;
}

export function drawIcon(name: IconName, size: number, color: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const path = MDI_PATHS[exportName];
  if (!path) throw new Error(`@mdi/js has no export ${exportName} for icon name=${name}`);
  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / MDI_VIEW_SIZE})`;
  return `<path d="${path}" fill="${color}" transform="${transform}"/>`;
}

/** Centres the ink of bold `text` on the origin. SVG text cannot load a font from a file. */
export async function drawText(
  text: string,
  fontSize: number,
  color: string,
): Promise<{ content: string; width: number }> {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Be Vietnam Pro Bold ${fontSize * TEXT_OVERSAMPLING}`,
      fontfile: `assets/fonts/${FONTS.bold}.ttf`,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const width = info.width / TEXT_OVERSAMPLING;
  const height = info.height / TEXT_OVERSAMPLING;
  const content = `<image x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
    href="data:image/png;base64,${data.toString('base64')}"/>`;
  return { content, width };
}

export function translateContent(content: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">${content}</g>`;
}

export function buildSvg({ width, height, content }: Drawing, pixelRatio: number): string {
  const size = `width="${width * pixelRatio}" height="${height * pixelRatio}"`;
  const viewBox = `${-width / 2} ${-height / 2} ${width} ${height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${content}</svg>\n`;
}
