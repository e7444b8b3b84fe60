import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WorldEditorScreen } from '../../../src/screens/studio/WorldEditorScreen';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { studioStore } from '../../../src/stores/studioStore';
import { advanceTime } from '../../support/interactions';
import {
  createProblem,
  createTestRuntime,
  renderWithApp,
  TEST_USER,
} from '../../support/renderWithApp';
import { createTestDraft } from '../../support/worldDrafts';

const UPDATE_ROUTE = 'PATCH /worlds/world-1';
const SAVE_TIMEOUT = { timeout: 10_000 };

async function renderEditor({ status = 'draft', handleUpdate } = {}) {
  const world = createTestDraft({ status, playerCount: 0, completedCount: 0, rewardsLeft: 0 });
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /config': () => DEFAULT_CONFIG,
      'GET /worlds/world-1/editor': () => world,
      'PUT /worlds/world-1/checkpoints': () => world,
      [UPDATE_ROUTE]: handleUpdate ?? (({ body }) => ({ ...world, title: body.title.trim() })),
    },
  });
  renderWithApp(<WorldEditorScreen route={{ params: { worldId: world.id } }} />, runtime);
  await screen.findByLabelText('Title');
  return {
    sessionStore: runtime.sessionStore,
    getEdit: () =>
      runtime.stores.get(studioStore, TEST_USER.id).getState().editsByWorldId[world.id],
    getSentTitles: () =>
      runtime.requests.filter(({ route }) => route === UPDATE_ROUTE).map(({ body }) => body.title),
  };
}

function typeTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

it('saves a draft once after a pause in typing', async () => {
  const { getSentTitles } = await renderEditor();

  typeTitle('Night');
  typeTitle('Night market');

  await screen.findByText('All changes saved', {}, SAVE_TIMEOUT);
  expect(getSentTitles()).toEqual(['Night market']);
});

it("does not replace the typed text with the server's trimmed copy", async () => {
  await renderEditor();

  typeTitle('Night ');

  await screen.findByText('All changes saved', {}, SAVE_TIMEOUT);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night ', { normalizer: String });
});

it('saves what is typed during a save', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  const { getSentTitles } = await renderEditor({ handleUpdate: () => response });
  typeTitle('Night');
  await waitFor(() => expect(getSentTitles()).toEqual(['Night']), SAVE_TIMEOUT);

  typeTitle('Night market');
  sendResponse(createTestDraft({ status: 'draft', playerCount: 0 }));

  await screen.findByText('All changes saved', {}, SAVE_TIMEOUT);
  expect(getSentTitles()).toEqual(['Night', 'Night market']);
});

it('keeps the edit and says so when a save fails', async () => {
  const handleUpdate = jest.fn().mockRejectedValue(createProblem(500, 'internal_error'));
  const { getEdit } = await renderEditor({ handleUpdate });

  typeTitle('Night market');

  await screen.findByText('Not saved yet, but kept on this phone', {}, SAVE_TIMEOUT);
  expect(getEdit()).toMatchObject({ isDirty: true, draft: { title: 'Night market' } });
});

it('does not save a published World by itself', async () => {
  const { getSentTitles } = await renderEditor({ status: 'published' });

  typeTitle('Night market');
  await advanceTime(10_000);

  expect(getSentTitles()).toEqual([]);
});

it('saves a published World when the creator asks', async () => {
  const { getSentTitles } = await renderEditor({ status: 'published' });
  typeTitle('Night market');

  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('All changes saved');
  expect(getSentTitles()).toEqual(['Night market']);
});

it('shows the error at the title when publishing without one', async () => {
  await renderEditor();
  typeTitle('');

  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(screen.getByRole('alert', { name: 'Please fill this in' })).toBeOnTheScreen();
});

it('offers sign-in when the session ends', async () => {
  const { sessionStore } = await renderEditor();

  act(() => sessionStore.getState().endSession({ isExpired: true }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows no reward count for a published World without a reward', async () => {
  await renderEditor({ status: 'published' });

  expect(screen.getAllByText(/^(started|finished|rewards left)$/)).toHaveLength(2);
});
