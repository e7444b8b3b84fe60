import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertTimingValid } from '../../src/modules/pins/pin-checks.rules.js';
import {
  BASE_SPAN_MS,
  calculateExpiresAt,
  PIN_CATEGORIES,
} from '../../src/modules/pins/pins.rules.js';

const CREATED_AT = new Date('2027-01-08T10:00:00.000Z');
const PROPERTY_OPTIONS = { seed: 20270108 };

function buildTiming(fields) {
  return { category: 'flooding', createdAt: CREATED_AT, eventAt: null, confirmCount: 0, ...fields };
}

function calculateLifetimeHours(fields) {
  return (calculateExpiresAt(buildTiming(fields)).getTime() - CREATED_AT.getTime()) / 3_600_000;
}

describe('calculateExpiresAt', () => {
  const timingArbitrary = fc.record({
    category: fc.constantFrom(...PIN_CATEGORIES),
    confirmCount: fc.nat(1000),
  });

  it.each([
    ['traffic', 2],
    ['flooding', 2],
    ['alert', 6],
    ['meetup', 12],
    ['event', 3],
    ['deal', 168],
    ['food', 720],
    ['market', 720],
    ['property', 720],
    ['question', 72],
  ])('gives category=%s a lifetime of %i hours', (category, expectedHours) => {
    expect(calculateLifetimeHours({ category })).toBe(expectedHours);
  });

  it.each([
    [1, 3],
    [2, 4],
    [3, 5],
    [4, 6],
    [5, 6],
  ])('gives a flood with confirmCount=%i a lifetime of %i hours', (confirmCount, expectedHours) => {
    expect(calculateLifetimeHours({ confirmCount })).toBe(expectedHours);
  });

  it.each([
    ['event', 27],
    ['meetup', 36],
    ['deal', 168],
  ])(
    'expires category=%s with eventAt 24 hours ahead after %i hours',
    (category, expectedHours) => {
      expect(calculateLifetimeHours({ category, eventAt: new Date('2027-01-09T10:00:00Z') })).toBe(
        expectedHours,
      );
    },
  );

  it('never shortens the lifetime on a confirmation', () => {
    const property = fc.property(timingArbitrary, ({ category, confirmCount }) => {
      expect(
        calculateLifetimeHours({ category, confirmCount: confirmCount + 1 }),
      ).toBeGreaterThanOrEqual(calculateLifetimeHours({ category, confirmCount }));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never exceeds three base spans', () => {
    const property = fc.property(timingArbitrary, (timing) => {
      expect(calculateLifetimeHours(timing) * 3_600_000).toBeLessThanOrEqual(
        3 * BASE_SPAN_MS[timing.category],
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('assertTimingValid', () => {
  it.each([
    ['an event exactly 30 days ahead', 'event', '2027-02-07T10:00:00Z'],
    ['an event in progress', 'event', '2027-01-08T07:00:01Z'],
    ['a deal that starts before its default expiry', 'deal', '2027-01-15T09:59:59Z'],
  ])('accepts %s', (_description, category, eventAt) => {
    const timing = buildTiming({ category, eventAt: new Date(eventAt) });

    expect(() => assertTimingValid(timing, CREATED_AT)).not.toThrow();
  });

  it.each([
    ['an event more than 30 days ahead', 'event', '2027-02-07T10:00:01Z'],
    ['an event that has ended', 'event', '2027-01-08T07:00:00Z'],
    ['a deal that starts at its default expiry', 'deal', '2027-01-15T10:00:00Z'],
  ])('refuses %s', (_description, category, eventAt) => {
    const timing = buildTiming({ category, eventAt: new Date(eventAt) });

    expect(() => assertTimingValid(timing, CREATED_AT)).toThrow(
      expect.objectContaining({ code: 'event_time_invalid' }),
    );
  });
});
