import { QueueCard } from '../../../src/components/moderation/QueueCard';
import { pressButton } from '../../support/interactions';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

const HIDDEN_PIN = {
  targetType: 'pin',
  targetId: 'pin-1',
  parentId: null,
  title: 'Quick loans, no papers',
  text: '',
  photoUrl: null,
  pinCategory: 'deal',
  author: { id: 'user-2', displayName: 'Huy', level: 1 },
  createdAt: '2027-01-08T09:00:00Z',
  editedAt: null,
  reportCount: 5,
  reasons: [],
  isHidden: true,
  isAutoHidden: true,
  isAuthorSuspended: false,
};

/** Returns the list that receives the body of each moderation action. */
function renderCard() {
  const actions = [];
  const runtime = createTestRuntime({
    user: { ...TEST_USER, role: 'moderator' },
    routes: { 'POST /moderation/actions': ({ body }) => void actions.push(body) },
  });
  renderWithApp(<QueueCard item={HIDDEN_PIN} />, runtime);
  return actions;
}

it.each([
  ['Keep hidden', 'hide'],
  ['Restore', 'restore'],
  ['Dismiss', 'dismiss'],
])('"%s" sends action=%s for the item', async (label, action) => {
  const actions = renderCard();
  await pressButton(label);
  expect(actions).toMatchObject([{ action, targetType: 'pin', targetId: 'pin-1' }]);
});

it('suspends the author after a confirmation', async () => {
  const actions = renderCard();
  await pressButton('Suspend');
  await pressButton('Suspend account');
  expect(actions).toMatchObject([{ action: 'suspend', targetType: 'user', targetId: 'user-2' }]);
});

it('suspends nobody when the question is cancelled', async () => {
  const actions = renderCard();
  await pressButton('Suspend');
  await pressButton('Cancel');
  expect(actions).toEqual([]);
});
