import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const SEED = 20270108;
const RANDOM_VALUE_COUNT = 2;

const WRONG_TYPES = [null, [[]], { toString: 1 }];
const TEXTS = ['', 'abc\0', 'abc\ud800', '%E0%A4%A', `%_\\'"<b>$1`, '\u0301\u0301\u0301', 7];
const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 1e308, 'NaN'];
const DAYS = ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31'];

function sampleValues(arbitrary) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: RANDOM_VALUE_COUNT });
}

function listStrings({ format, minLength = 0, maxLength = 5000, enum: members = [] }) {
  if (format === 'date') return DAYS;
  if (format === 'date-time') return DAYS.map((day) => `${day}T23:59:59.999999-23:59`);
  if (format === 'uuid') return ['abc\0', '%E0%A4%A', randomUUID()];
  if (members.length > 0) return ['constructor', ...members];
  return [
    ...TEXTS,
    // U+FDFA is one character that compatibility normalization expands to 18.
    'ﷺ'.repeat(Math.min(maxLength, 1000)),
    'a'.repeat(maxLength + 1),
    ...sampleValues(fc.string({ unit: 'binary', minLength, maxLength: Math.min(maxLength, 50) })),
  ];
}

function listNumbers({ minimum, maximum }) {
  const limits = [minimum, maximum].filter((limit) => limit !== undefined);
  return [
    ...NUMBERS,
    ...limits,
    ...sampleValues(fc.double({ min: minimum, max: maximum, noNaN: true })),
  ];
}

/** Values that break `schema`, and extreme ones that pass it and so reach the handler. */
export function listBadValues(schema) {
  const [type] = [schema.type].flat();
  if (type === 'string') return [...WRONG_TYPES, ...listStrings(schema)];
  if (type === 'number' || type === 'integer') return [...WRONG_TYPES, ...listNumbers(schema)];
  return [...WRONG_TYPES, [], 'true'];
}
