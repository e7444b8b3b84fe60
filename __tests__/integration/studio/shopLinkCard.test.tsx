import { act, fireEvent, screen } from '@testing-library/react-native';
import { ShopLinkCard } from '../../../src/components/studio/ShopLinkCard';
import { dialogStore } from '../../../src/stores/dialogStore';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

const LINK_PATH = '/rewards/reward-1/shop-link';
const SHOP_URL = 'https://api.quanh.test/shop/secret';

function renderCard({ hasShopLink }) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { [`POST ${LINK_PATH}`]: () => ({ url: SHOP_URL }), [`DELETE ${LINK_PATH}`]: () => '' },
  });
  const reward = { id: 'reward-1', shopName: 'Hẻm Nhỏ', quantity: 5, remaining: 5, hasShopLink };
  renderWithApp(<ShopLinkCard reward={reward} />, runtime);
  return {
    answerDialog: (value) =>
      runAction(() => runtime.stores.get(dialogStore).getState().requests.at(-1).resolve(value)),
    getSharedUrls: () => runtime.services.system.calls.getState().map(({ argument }) => argument),
    getLinkRoutes: () =>
      runtime.requests.map(({ route }) => route).filter((route) => route.endsWith(LINK_PATH)),
  };
}

function runAction(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await runAction(() => fireEvent.press(button));
}

it('shares the same link again without replacing it', async () => {
  const { getLinkRoutes } = renderCard({ hasShopLink: false });
  await pressButton('Send link to the shop');

  await pressButton('Send link to the shop');

  expect(getLinkRoutes()).toEqual([`POST ${LINK_PATH}`]);
});

it('shares a new link after confirmation', async () => {
  const { answerDialog, getSharedUrls } = renderCard({ hasShopLink: true });
  await pressButton('Send a new link');

  await answerDialog('confirm');

  expect(getSharedUrls()).toEqual([SHOP_URL]);
});

it('keeps the link when its replacement is cancelled', async () => {
  const { answerDialog, getLinkRoutes } = renderCard({ hasShopLink: true });
  await pressButton('Send a new link');

  await answerDialog(null);

  expect(getLinkRoutes()).toEqual([]);
});

it('revokes the link after confirmation', async () => {
  const { answerDialog, getLinkRoutes } = renderCard({ hasShopLink: true });
  await pressButton('Turn off the link');

  await answerDialog('confirm');

  expect(getLinkRoutes()).toEqual([`DELETE ${LINK_PATH}`]);
});
