import { dependencies } from '../../../package.json';
import {
  FONT_LICENSES,
  LICENSE_TEXTS,
  PACKAGE_LICENSES,
} from '../../../src/constants/licenses.gen';

/** The wording with which the MIT, ISC, BSD, Apache and Open Font licences refuse a warranty. */
const DISCLAIMER_PATTERN = /["“'`]AS IS["”']/;

describe('the list that `npm run generate:licenses` writes', () => {
  it('holds every dependency', () => {
    const names = PACKAGE_LICENSES.map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  it('gives every entry a full text', () => {
    const incompleteEntries = [...FONT_LICENSES, ...PACKAGE_LICENSES].filter(
      ({ textIndex }) => !DISCLAIMER_PATTERN.test(LICENSE_TEXTS[textIndex]),
    );

    expect(incompleteEntries).toEqual([]);
  });
});
