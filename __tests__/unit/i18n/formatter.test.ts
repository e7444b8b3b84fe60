import { createFormatter } from '../../../src/i18n/createFormatter';
import { createI18n } from '../../../src/i18n/createI18n';

const createSaigonFormatter = (locale) =>
  createFormatter({ t: createI18n(locale).t, locale, utcOffsetMinutes: 420 });
const english = createSaigonFormatter('en');

it.each([
  [184, '180\u00a0m'],
  [996, '1\u00a0km'],
  [1440, '1.4\u00a0km'],
  [12_400, '12\u00a0km'],
])('formats distanceM=%d as %s', (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it('uses a decimal comma in Vietnamese', () => {
  expect(createSaigonFormatter('vi').formatDistance(1440)).toBe('1,4\u00a0km');
});

it.each([
  [0.2, '1\u00a0min'],
  [120, '2\u00a0h'],
  [336, '5\u00a0h 36\u00a0min'],
  [43_199, '30\u00a0days'],
])('formats minuteCount=%d as %s', (minuteCount, expected) => {
  expect(english.formatDuration(minuteCount * 60_000)).toBe(expected);
});

it("shows a time in the city's zone", () => {
  expect(english.formatDateTime('2027-01-14T17:30:00Z')).toBe('Fri 15 Jan, 00:30');
});

it("calls an instant today by the city's calendar day", () => {
  const now = Date.parse('2027-01-15T03:00:00Z');

  expect(english.formatDateTime('2027-01-14T17:30:00Z', now)).toBe('Today, 00:30');
});

describe('where Intl.DateTimeFormat throws, as it can on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid timeZoneName');
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it("shows a time in the city's zone", () => {
    expect(createSaigonFormatter('en').formatDateTime('2027-01-14T17:30:00Z')).toBe(
      'Fri 15 Jan, 00:30',
    );
  });
});
