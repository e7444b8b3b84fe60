import { screen } from '@testing-library/react-native';
import { CommunityDirectory } from '../../../src/components/communities/CommunityDirectory';
import { pressButton } from '../../support/interactions';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';
import { buildCommunity, buildPage } from '../../support/socialFactory';

const CYCLISTS = buildCommunity();
const RUNNERS = buildCommunity({ id: 'community-2', name: 'Riverside Runners' });

/** Renders a directory whose first page holds `CYCLISTS`. */
async function renderDirectory(secondPageItems) {
  const listPage = ({ url }) =>
    url.includes('cursor=page-2')
      ? buildPage(secondPageItems)
      : { items: [CYCLISTS], nextCursor: 'page-2' };
  const runtime = createTestRuntime({ routes: { 'GET /communities': listPage } });
  renderWithApp(<CommunityDirectory onCreate={jest.fn()} />, runtime);
  await screen.findByText('Sunday cyclists');
}

it('loads the next page on "Show more"', async () => {
  await renderDirectory([RUNNERS]);

  await pressButton('Show more');

  expect(screen.getByText('Riverside Runners')).toBeOnTheScreen();
});

it('lists a community that is on two pages once', async () => {
  await renderDirectory([CYCLISTS, RUNNERS]);

  await pressButton('Show more');

  expect(screen.getAllByRole('button', { name: 'Join' })).toHaveLength(2);
});
