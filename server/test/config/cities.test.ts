import { tzOffset } from '@date-fns/tz';
import { expect, it } from 'vitest';
import { CITIES } from '../../src/modules/config/cities.rules.js';

const SOLSTICES = [new Date('2027-06-21'), new Date('2027-12-22')];

it.each(CITIES)(
  'gives $id the offset of its time zone all year',
  ({ timeZone, utcOffsetMinutes }) => {
    const offsets = SOLSTICES.map((date) => tzOffset(timeZone, date));

    expect(offsets).toEqual([utcOffsetMinutes, utcOffsetMinutes]);
  },
);
