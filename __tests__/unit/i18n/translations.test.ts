import { en } from '../../../src/i18n/en';
import { vi } from '../../../src/i18n/vi';

function flatten(value, prefix = '') {
  if (typeof value === 'string') return { [prefix]: value };
  return Object.assign(
    {},
    ...Object.entries(value).map(([key, child]) => flatten(child, `${prefix}.${key}`)),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();
const english = flatten(en);
const vietnamese = flatten(vi);

it('has the same keys in both languages', () => {
  expect(Object.keys(vietnamese).sort()).toEqual(Object.keys(english).sort());
});

it('has the same placeholders in both languages', () => {
  // English may spell out a count of one, as in "Someone".
  const keys = Object.keys(english).filter((key) => !key.endsWith('_one'));

  expect(
    keys.filter(
      (key) => String(listPlaceholders(english[key])) !== String(listPlaceholders(vietnamese[key])),
    ),
  ).toEqual([]);
});

it('pairs each plural with a singular, which Hermes selects in Vietnamese too', () => {
  const pluralKeys = Object.keys(english).filter((key) => key.endsWith('_other'));

  expect(pluralKeys.filter((key) => !(key.replace(/_other$/, '_one') in english))).toEqual([]);
});

it('has no empty text', () => {
  expect(
    [...Object.entries(english), ...Object.entries(vietnamese)].filter(([, text]) => text === ''),
  ).toEqual([]);
});
