import { getInitials } from '../../../src/services/communities/communityStyle';

it.each([
  ['đa kao – Tân Định', 'ĐK'],
  ['Ăn vặt'.normalize('NFD'), 'ĂV'],
  ['#runners', 'R'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
