import { CATEGORIES, CATEGORY_STYLES } from '../../src/constants/categories';
import { MARKER_COLORS } from '../../src/constants/mapColors';
import { COLORS, HUES, SIZES } from '../../src/constants/theme';
import type { FloodDepth, Locale } from '../../src/services/api/generated';
import {
  CLUSTER_COUNT_STEPS,
  getBadgeImage,
  getCategoryImage,
  getCountImage,
  getPendingImage,
  getRingImage,
  RING_STEP_COUNT,
} from '../../src/services/map/markerImages';
import { drawArc, drawCircle, drawIcon, type Drawing, drawText, translateContent } from './drawing';

const { outline, badgeInk, badgeWater } = MARKER_COLORS;
const ICON_SIZE = 18;
const RING_RADIUS = 16.4;
const BADGE_SIZE = 22;
const BADGE_RADIUS = 9.5;

/** The layers draw the coloured disc. A ring image separates its rim and whitens part of it. */
function drawRing(step: number | 'scheduled', rimMask: string): Drawing {
  const gap = `<circle r="14.4" fill="none" stroke="${outline}" stroke-width="1.3"/>`;
  return { name: getRingImage(step), width: SIZES.pin, height: SIZES.pin, content: gap + rimMask };
}

function drawRings(): Drawing[] {
  const stroke = `stroke="${outline}" stroke-width="3.6"`;
  const steps = Array.from({ length: RING_STEP_COUNT }, (_, index) => {
    const elapsedShare = 1 - (index + 1) / RING_STEP_COUNT;
    const arc = drawArc(RING_RADIUS, elapsedShare, `${stroke} stroke-opacity="0.8"`);
    return drawRing(index + 1, `<g transform="scale(-1 1)">${arc}</g>`);
  });
  const dashLength = (2 * Math.PI * RING_RADIUS) / 24;
  const dashes = `<circle r="${RING_RADIUS}" fill="none" ${stroke} stroke-dasharray="${dashLength}"/>`;
  return [...steps, drawRing('scheduled', dashes)];
}

function drawBadge(badge: Parameters<typeof getBadgeImage>[0], content: string): Drawing {
  return {
    name: getBadgeImage(badge),
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    content: drawCircle(BADGE_SIZE / 2, outline) + content,
  };
}

/** Draws a motorbike in water that reaches `waterlineY`. */
function drawDepthBadge(depth: FloodDepth, waterlineY: number): Drawing {
  return drawBadge(
    depth,
    `<clipPath id="badge">${drawCircle(BADGE_RADIUS, outline)}</clipPath>
    <rect clip-path="url(#badge)" x="-11" y="${waterlineY}" width="22" height="22" fill="${badgeWater}"/>
    <circle r="${BADGE_RADIUS}" fill="none" stroke="${HUES.cyan.solid}" stroke-width="0.8"/>
    ${drawIcon('motorbike', 14, badgeInk)}`,
  );
}

function drawBadges(): Drawing[] {
  const noEntryBar = `<rect x="-6" y="-1.6" width="12" height="3.2" rx="1" fill="${outline}"/>`;
  return [
    drawDepthBadge('ankle', 4.5),
    drawDepthBadge('exhaust', 0.5),
    drawDepthBadge('seat', -4.5),
    drawBadge('impassable', drawCircle(BADGE_RADIUS, HUES.red.solid) + noEntryBar),
    drawBadge('scheduled', drawIcon('clock', 21, COLORS.light.text)),
    drawBadge('cleared', drawIcon('check-circle', 21, HUES.gray.solid)),
  ];
}

async function drawCount(countStep: number): Promise<Drawing> {
  const amount = countStep < 1000 ? `${countStep}` : `${countStep / 1000}k`;
  const { content, width } = await drawText(countStep < 10 ? amount : `${amount}+`, 13, outline);
  return { name: getCountImage(countStep), width: Math.ceil(width) + 2, height: 14, content };
}

async function drawPendingLabel(locale: Locale, text: string): Promise<Drawing> {
  const { warning, onWarning } = COLORS.light;
  const label = await drawText(text, 11.5, onWarning);
  const width = Math.ceil(label.width) + 34;
  const content = `<rect x="${-width / 2}" y="-12" width="${width}" height="24" rx="12" fill="${warning}"/>
    ${translateContent(drawIcon('clock-outline', 14, onWarning), 14 - width / 2, 0)}
    ${translateContent(label.content, 7.5, 0.8)}`;
  return { name: getPendingImage(locale), width, height: 24, content };
}

export async function drawPinImages(): Promise<Drawing[]> {
  const icons = CATEGORIES.map((category) => ({
    name: getCategoryImage(category),
    width: ICON_SIZE,
    height: ICON_SIZE,
    content: drawIcon(CATEGORY_STYLES[category].icon, ICON_SIZE, outline),
  }));
  const labels = await Promise.all([
    ...CLUSTER_COUNT_STEPS.map(drawCount),
    drawPendingLabel('en', 'Pending'),
    drawPendingLabel('vi', 'Chờ đăng'),
  ]);
  return [...icons, ...drawRings(), ...drawBadges(), ...labels];
}
