import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { HUES } from '../../constants/theme';
import type { PinCategory } from '../api/generated';
import {
  CLUSTER_COUNT_STEPS,
  getBadgeImage,
  getCategoryImage,
  getCountImage,
  getRingImage,
  RING_STEP_COUNT,
} from './markerImages';

type Expression = ExpressionSpecification;

export const PIN_COUNT: Expression = ['get', 'pinCount'];

/** The property of a merged cluster that sums its pins of `category`. */
export function getCategoryCountKey(category: PinCategory): string {
  return `${category}Count`;
}

export function matchVariant(variant: 'scheduled' | 'cleared' | 'pending'): Expression {
  return ['==', ['get', 'variant'], variant];
}

/** The style specification's tuple types cannot describe a spread list of branches. */
function buildBranches(operator: 'case' | 'step', ...operands: unknown[]): Expression {
  return [operator, ...operands] as Expression;
}

/** Maps the first category that satisfies `matchCategory` to its output. */
function selectByCategory(
  matchCategory: (category: PinCategory) => Expression,
  getOutput: (category: PinCategory) => string,
): Expression {
  const branches = CATEGORIES.flatMap((category) => [matchCategory(category), getOutput(category)]);
  return buildBranches('case', ...branches, getOutput('question'));
}

function matchOwnCategory(category: PinCategory): Expression {
  return ['==', ['get', 'category'], category];
}

function matchLeadingCategory(category: PinCategory): Expression {
  const getCount = (name: PinCategory): Expression => ['get', getCategoryCountKey(name)];
  return ['==', getCount(category), ['max', 0, ...CATEGORIES.map(getCount)]];
}

function getCategoryColor(category: PinCategory): string {
  return HUES[CATEGORY_STYLES[category].hue].solid;
}

export const CATEGORY_COLOR: Expression = [
  'case',
  ['has', 'point_count'],
  selectByCategory(matchLeadingCategory, getCategoryColor),
  selectByCategory(matchOwnCategory, getCategoryColor),
];

export const CATEGORY_IMAGE = selectByCategory(matchOwnCategory, getCategoryImage);

export const COUNT_IMAGE = buildBranches(
  'step',
  PIN_COUNT,
  getCountImage(2),
  ...CLUSTER_COUNT_STEPS.slice(1).flatMap((step) => [step, getCountImage(step)]),
);

const UPPER_RING_STEPS = Array.from({ length: RING_STEP_COUNT - 1 }, (_, index) => index + 2);

export const RING_IMAGE: Expression = [
  'case',
  matchVariant('scheduled'),
  getRingImage('scheduled'),
  buildBranches(
    'step',
    ['coalesce', ['get', 'freshness'], 1],
    getRingImage(1),
    ...UPPER_RING_STEPS.flatMap((step) => [(step - 0.5) / RING_STEP_COUNT, getRingImage(step)]),
  ),
];

export const HAS_BADGE: Expression = [
  'any',
  matchVariant('scheduled'),
  matchVariant('cleared'),
  ['match', ['get', 'floodDepth'], ['ankle', 'exhaust', 'seat', 'impassable'], true, false],
];

export const BADGE_IMAGE: Expression = [
  'case',
  matchVariant('scheduled'),
  getBadgeImage('scheduled'),
  matchVariant('cleared'),
  getBadgeImage('cleared'),
  [
    'match',
    ['get', 'floodDepth'],
    'ankle',
    getBadgeImage('ankle'),
    'exhaust',
    getBadgeImage('exhaust'),
    'seat',
    getBadgeImage('seat'),
    getBadgeImage('impassable'),
  ],
];
