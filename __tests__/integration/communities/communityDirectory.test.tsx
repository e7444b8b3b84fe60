import { fireEvent, screen } from '@testing-library/react-native';
import { CommunityDirectory } from '../../../src/components/communities/CommunityDirectory';
import { pressButton } from '../../support/interactions';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';
import { buildCommunity, buildPage } from '../../support/socialFactory';

const CYCLISTS = buildCommunity();
const RUNNERS = buildCommunity({ id: 'community-2', name: 'Riverside Runners' });

async function renderDirectory(listPage, routes = {}) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /communities': ({ url }) => (url.includes('scope=mine') ? buildPage() : listPage(url)),
      ...routes,
    },
  });
  renderWithApp(<CommunityDirectory onCreate={jest.fn()} />, runtime);
  await screen.findByText('Sunday cyclists');
}

/** The first page holds `CYCLISTS`. */
function renderTwoPages(secondPageItems) {
  return renderDirectory((url) =>
    url.includes('cursor=page-2')
      ? buildPage(secondPageItems)
      : { items: [CYCLISTS], nextCursor: 'page-2' },
  );
}

function listNames() {
  return screen.getAllByText(/cyclists|Runners/).map(({ props }) => props.children);
}

it('loads the next page on "Show more"', async () => {
  await renderTwoPages([RUNNERS]);

  await pressButton('Show more');

  expect(screen.getByText('Riverside Runners')).toBeOnTheScreen();
});

it('lists a community that is on two pages once', async () => {
  await renderTwoPages([CYCLISTS, RUNNERS]);

  await pressButton('Show more');

  expect(listNames()).toEqual(['Sunday cyclists', 'Riverside Runners']);
});

it('lists a joined community last', async () => {
  await renderDirectory(() => buildPage([{ ...CYCLISTS, isMember: true }, RUNNERS]));

  expect(listNames()).toEqual(['Riverside Runners', 'Sunday cyclists']);
});

it('keeps a row in position when the user joins from it', async () => {
  let cyclists = CYCLISTS;
  await renderDirectory(() => buildPage([cyclists, RUNNERS]), {
    'PUT /communities/community-1/membership': () =>
      (cyclists = { ...CYCLISTS, isMember: true, memberCount: 2 }),
  });

  fireEvent.press(screen.getAllByRole('button', { name: 'Join' })[0]);

  await screen.findByText(/2 members/);
  expect(listNames()).toEqual(['Sunday cyclists', 'Riverside Runners']);
});
