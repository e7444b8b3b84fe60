import { dependencies } from '../../../package.json';
import { PACKAGE_LICENSES } from '../../../src/constants/licenses.gen';

it('lists the licence of every dependency (`npm run generate:licenses` updates the list)', () => {
  expect(PACKAGE_LICENSES.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
