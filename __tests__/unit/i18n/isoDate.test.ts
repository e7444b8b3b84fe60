import { parseIsoDate, toIsoDate } from '../../../src/utils/isoDate';

it.each([
  ['2027-03-30T16:59:59Z', '2027-03-30'],
  ['2027-03-30T17:00:00Z', '2027-03-31'],
])('places instant=%s on the day %s at UTC+7', (instant, expected) => {
  expect(toIsoDate(instant, 420)).toBe(expected);
});

it('parses a day as its midnight at UTC+7', () => {
  expect(parseIsoDate('2027-03-31', 420)).toEqual(new Date('2027-03-30T17:00:00Z'));
});
