import { hoursToMilliseconds } from 'date-fns';

export const PIN_CATEGORIES = [
  'traffic',
  'flooding',
  'alert',
  'food',
  'deal',
  'event',
  'meetup',
  'market',
  'property',
  'question',
] as const;
export const PIN_STATUSES = ['active', 'expired', 'hidden', 'deleted'] as const;
export const FLOOD_DEPTHS = ['ankle', 'exhaust', 'seat', 'impassable'] as const;

export type PinCategory = (typeof PIN_CATEGORIES)[number];
export type FloodDepth = (typeof FLOOD_DEPTHS)[number];

export const HAZARD_CATEGORIES: PinCategory[] = ['traffic', 'flooding', 'alert'];

export const PIN_RULES = {
  minTitleLength: 3,
  maxTitleLength: 80,
  maxBodyLength: 500,
  maxCommentLength: 300,
  postRadiusM: 2000,
  confirmRadiusM: 500,
  pulseRadiusM: 3000,
  duplicateRadiusM: 100,
  maxPinsPerHour: 10,
  maxEventLeadDays: 30,
  clearedVoteCount: 2,
  hazardRadiusM: 200,
  maxPinIdsPerRequest: 100,
};

export const BASE_SPAN_MS: Record<PinCategory, number> = {
  traffic: hoursToMilliseconds(2),
  flooding: hoursToMilliseconds(2),
  alert: hoursToMilliseconds(6),
  meetup: hoursToMilliseconds(12),
  event: hoursToMilliseconds(3),
  deal: hoursToMilliseconds(7 * 24),
  food: hoursToMilliseconds(30 * 24),
  market: hoursToMilliseconds(30 * 24),
  property: hoursToMilliseconds(30 * 24),
  question: hoursToMilliseconds(3 * 24),
};

/** The categories whose lifetime starts at `eventAt` instead of `createdAt`. */
export const SCHEDULED_CATEGORIES: PinCategory[] = ['event', 'meetup'];

const EXTENSION_PER_CONFIRMATION = 0.5;
const MAX_LIFETIME_FACTOR = 3;

export interface PinTiming {
  category: PinCategory;
  createdAt: Date;
  eventAt: Date | null;
  confirmCount: number;
}

export function calculateExpiresAt({
  category,
  createdAt,
  eventAt,
  confirmCount,
}: PinTiming): Date {
  const startsAt = eventAt && SCHEDULED_CATEGORIES.includes(category) ? eventAt : createdAt;
  const factor = Math.min(1 + confirmCount * EXTENSION_PER_CONFIRMATION, MAX_LIFETIME_FACTOR);
  return new Date(startsAt.getTime() + BASE_SPAN_MS[category] * factor);
}

export function isProbablyCleared(pin: { goneVoteCount: number }): boolean {
  return pin.goneVoteCount >= PIN_RULES.clearedVoteCount;
}
