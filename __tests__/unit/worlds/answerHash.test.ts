import { hashAnswer, normalizeAnswer } from '../../../src/services/worlds/answerHash';

it.each([
  ['no accents', 'duc ba'],
  ['its NFD form', 'Đức Bà'.normalize('NFD')],
  ['U+00D0 for Đ', '\u00D0ức Bà'],
  ['other spacing and punctuation', '  ĐỨC-BÀ! '],
])('matches "Đức Bà" typed with %s', (_variant, text) => {
  expect(hashAnswer(text)).toBe(hashAnswer('Đức Bà'));
});

it('gives the hash that the featured World stores', () => {
  expect(hashAnswer('Đường Nguyễn Huệ')).toBe(
    '9171a4a37da4c5e2e5831f476e995197bf22ac0f5b685a306b1dee9ce976dcbc',
  );
});

it('keeps digits and the letters of other scripts', () => {
  expect(normalizeAnswer('天后, 1760')).toBe('天后1760');
});
