import { ShopLinkCard } from '../../../src/components/studio/ShopLinkCard';
import { advanceTime, pressButton } from '../../support/interactions';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

const LINK_PATH = '/rewards/reward-1/shop-link';
const SHOP_URL = 'https://api.quanh.test/shop/secret';

async function renderCard({ hasShopLink }) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { [`POST ${LINK_PATH}`]: () => ({ url: SHOP_URL }), [`DELETE ${LINK_PATH}`]: () => '' },
  });
  const reward = { id: 'reward-1', shopName: 'Hẻm Nhỏ', quantity: 5, remaining: 5, hasShopLink };
  renderWithApp(<ShopLinkCard reward={reward} />, runtime);
  await advanceTime(0);
  return {
    getSharedUrls: () => runtime.services.system.calls.getState().map(({ argument }) => argument),
    getLinkRoutes: () =>
      runtime.requests.map(({ route }) => route).filter((route) => route.endsWith(LINK_PATH)),
  };
}

it('shares the same link again without replacing it', async () => {
  const { getLinkRoutes } = await renderCard({ hasShopLink: false });
  await pressButton('Send link to the shop');

  await pressButton('Send link to the shop');

  expect(getLinkRoutes()).toEqual([`POST ${LINK_PATH}`]);
});

it('shares a new link after confirmation', async () => {
  const { getSharedUrls } = await renderCard({ hasShopLink: true });
  await pressButton('Send a new link');

  await pressButton('Send a new link');

  expect(getSharedUrls()).toEqual([SHOP_URL]);
});

it('keeps the link when its replacement is cancelled', async () => {
  const { getLinkRoutes } = await renderCard({ hasShopLink: true });
  await pressButton('Send a new link');

  await pressButton('Cancel');

  expect(getLinkRoutes()).toEqual([]);
});

it('revokes the link after confirmation', async () => {
  const { getLinkRoutes } = await renderCard({ hasShopLink: true });
  await pressButton('Turn off the link');

  await pressButton('Turn off the link');

  expect(getLinkRoutes()).toEqual([`DELETE ${LINK_PATH}`]);
});
