import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import {
  calculateDefaultExpiry,
  findEventTimeError,
  suggestEventTime,
} from '../../../src/services/posting/eventTime';

const NOW = Date.parse('2027-01-10T10:00:00Z');

it.each([
  ['flooding', null, '2027-01-10T12:00:00Z'],
  ['event', '2027-01-14T17:30:00Z', '2027-01-14T20:30:00Z'],
  ['meetup', '2027-01-14T10:00:00Z', '2027-01-14T22:00:00Z'],
  ['deal', '2027-01-14T10:00:00Z', '2027-01-17T10:00:00Z'],
])('a %s pin with eventAt=%s expires at %s', (category, eventAt, expectedExpiry) => {
  expect(calculateDefaultExpiry({ category, eventAt, createdAt: NOW }, DEFAULT_CONFIG)).toBe(
    Date.parse(expectedExpiry),
  );
});

it.each([
  ['event', '2027-01-10T07:00:00Z', 'alreadyOver'],
  ['event', '2027-01-10T07:01:00Z', undefined],
  ['event', '2027-02-09T10:00:00Z', undefined],
  ['event', '2027-02-09T10:01:00Z', 'tooFarAhead'],
  ['traffic', '2027-01-10T12:00:00Z', 'afterExpiry'],
])('a %s pin with eventAt=%s has the error %s', (category, eventAt, expectedCode) => {
  expect(findEventTimeError({ category, eventAt, createdAt: NOW }, DEFAULT_CONFIG, NOW)?.code).toBe(
    expectedCode,
  );
});

it('suggests the first half hour at least 30 minutes ahead', () => {
  expect(suggestEventTime(Date.parse('2027-01-10T10:12:00Z'))).toBe('2027-01-10T11:00:00.000Z');
});
