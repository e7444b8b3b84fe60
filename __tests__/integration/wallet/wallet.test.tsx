import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useRedeemReward } from '../../../src/hooks/wallet/useWallet';
import { Stack } from '../../../src/navigation/Stack';
import { WalletScreen } from '../../../src/screens/wallet/WalletScreen';
import {
  createProblem,
  createTestRuntime,
  createWrapper,
  renderWithApp,
  TEST_USER,
} from '../../support/renderWithApp';

function createReward(fields = {}) {
  return {
    id: 'item-1',
    kind: 'reward',
    state: 'held',
    code: 'K7MP4XQ2',
    shopName: 'Hẻm Nhỏ',
    offer: 'One free coffee',
    offeredByName: 'Thảo',
    validUntil: '2099-03-31',
    expiresAt: '2099-03-31T17:00:00Z',
    ...fields,
  };
}

function renderWallet(listItems) {
  renderWithApp(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={WalletScreen} />
    </Stack.Navigator>,
    createTestRuntime({ user: TEST_USER, routes: { 'GET /wallet': listItems } }),
  );
}

it('shows the last valid day of a reward', async () => {
  renderWallet(() => ({ items: [createReward()] }));

  expect(await screen.findByText('Valid until 31 March 2099')).toBeOnTheScreen();
});

it('shows a valid reward that is on a later page', async () => {
  renderWallet(({ url }) =>
    url.includes('cursor=page-2')
      ? { items: [createReward()], nextCursor: null }
      : { items: [createReward({ id: 'item-2', state: 'redeemed' })], nextCursor: 'page-2' },
  );

  expect(await screen.findByText('K7MP 4XQ2')).toBeOnTheScreen();
});

it('expires a reward on time without asking the server', async () => {
  const expiresAt = new Date(Date.now() + 50_000).toISOString();
  renderWallet(() => ({ items: [createReward({ expiresAt })] }));
  await screen.findByText('K7MP 4XQ2');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('shows when a reward was redeemed', async () => {
  const redeemedAt = new Date(Date.now() - 330_000).toISOString();
  const reward = createReward({ state: 'redeemed', redeemedAt });
  renderWallet(() => ({ items: [reward] }));

  expect(await screen.findByText('5 min ago')).toBeOnTheScreen();
});

it('explains how to earn the first badge', async () => {
  renderWallet(() => ({ items: [] }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Badges' }));

  expect(await screen.findByText('No badges yet')).toBeOnTheScreen();
});

it('opens on the badges when the Wallet holds no reward', async () => {
  const badge = { id: 'item-1', kind: 'badge', refId: 'world-1', worldTitle: 'A Letter for Lan' };
  renderWallet(() => ({ items: [{ ...badge, earnedAt: '2027-01-10T03:00:00Z' }] }));

  expect(await screen.findByText('A Letter for Lan')).toBeOnTheScreen();
});

it('treats a reward that the shop redeemed first as redeemed', async () => {
  const routes = {
    'POST /wallet/item-1/redeem': () => Promise.reject(createProblem(409, 'already_redeemed')),
    'GET /wallet/item-1': () => createReward({ state: 'redeemed' }),
  };
  const { result } = renderHook(useRedeemReward, {
    wrapper: createWrapper(createTestRuntime({ user: TEST_USER, routes })),
  });

  act(() => result.current.mutate('item-1'));

  await waitFor(() => expect(result.current.data?.state).toBe('redeemed'));
});
