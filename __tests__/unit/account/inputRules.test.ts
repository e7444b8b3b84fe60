import { matchesConfirmation } from '../../../src/services/account/matchesConfirmation';
import { isEmailAddress } from '../../../src/services/auth/isEmailAddress';

describe('matchesConfirmation', () => {
  it.each(['XOÁ', 'xóa', ' xoa '])('accepts "%s" for XÓA', (typedText) => {
    expect(matchesConfirmation(typedText, 'XÓA')).toBe(true);
  });

  it.each(['', 'XO', 'XÓA ĐI'])('refuses "%s" for XÓA', (typedText) => {
    expect(matchesConfirmation(typedText, 'XÓA')).toBe(false);
  });
});

describe('isEmailAddress', () => {
  it.each(['an@quanh.test', ' An+map@mail.quanh.test '])('accepts "%s"', (text) => {
    expect(isEmailAddress(text)).toBe(true);
  });

  it.each(['', 'an', 'an@quanh', 'an@quanh.', 'an h@quanh.test'])('refuses "%s"', (text) => {
    expect(isEmailAddress(text)).toBe(false);
  });
});
