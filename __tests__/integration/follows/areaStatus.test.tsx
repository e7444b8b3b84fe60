import { screen } from '@testing-library/react-native';
import { AreaStatus } from '../../../src/components/follows/AreaStatus';
import { renderWithApp } from '../../support/renderWithApp';
import { buildFollow } from '../../support/socialFactory';

it.each([
  [{}, 'No hazards reported'],
  [{ hazardCount: 2, pinCount: 2 }, '2 hazards'],
  [{ hazardCount: 100, pinCount: 100 }, '100+ hazards'],
  [{ pinCount: 100 }, '100+ pins'],
])('describes an area with %j as "%s"', async (fields, expectedText) => {
  renderWithApp(<AreaStatus follow={buildFollow(fields)} />);

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

it('does not report clear roads for an area that ignores hazards', async () => {
  renderWithApp(<AreaStatus follow={buildFollow({ categories: ['food'], pinCount: 1 })} />);

  await screen.findByText('1 pin');
  expect(screen.queryByText('No hazards reported')).toBeNull();
});
