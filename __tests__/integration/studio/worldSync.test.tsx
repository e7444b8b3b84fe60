import { act, renderHook } from '@testing-library/react-native';
import { useWorldSync } from '../../../src/hooks/studio/useWorldSync';
import { useConnectivityTracking } from '../../../src/hooks/useConnectivityTracking';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { studioStore } from '../../../src/stores/studioStore';
import { advanceTime } from '../../support/interactions';
import { createTestRuntime, createWrapper, TEST_USER } from '../../support/renderWithApp';
import { createTestDraft } from '../../support/worldDrafts';

const RETRY_DURATION_MS = 10_000;

/** Starts the app with unsaved `drafts`. The server holds world-1, and any other save fails. */
async function startSync({ status = 'draft', drafts = [createTestDraft()], isConnected = true }) {
  const world = createTestDraft({ status });
  const routes = {
    'GET /config': () => DEFAULT_CONFIG,
    'GET /me/worlds': () => ({ items: [world] }),
    'PUT /worlds/world-1/checkpoints': () => world,
    'PATCH /worlds/world-1': () => world,
  };
  const runtime = createTestRuntime({ user: TEST_USER, routes });
  runtime.device.state.setState({ isConnected });
  const store = runtime.stores.get(studioStore, TEST_USER.id);
  for (const draft of drafts) store.getState().updateEdit(draft, { isDirty: true });
  renderHook(
    () => {
      useConnectivityTracking();
      useWorldSync();
    },
    { wrapper: createWrapper(runtime) },
  );
  await advanceTime(RETRY_DURATION_MS);
  return {
    device: runtime.device,
    store,
    getUnsavedIds: () =>
      Object.values(store.getState().editsByWorldId)
        .filter(({ isDirty }) => isDirty)
        .map(({ draft }) => draft.id),
  };
}

it('saves an unsaved draft World at start', async () => {
  const { getUnsavedIds } = await startSync({});

  expect(getUnsavedIds()).toEqual([]);
});

it('does not save the edit of a published World', async () => {
  const { getUnsavedIds } = await startSync({ status: 'published' });

  expect(getUnsavedIds()).toEqual(['world-1']);
});

it('does not save a draft that has an input error', async () => {
  const { getUnsavedIds } = await startSync({ drafts: [createTestDraft({ title: '' })] });

  expect(getUnsavedIds()).toEqual(['world-1']);
});

it('saves the other Worlds when one save fails', async () => {
  const drafts = [createTestDraft({ id: 'world-2' }), createTestDraft()];

  const { getUnsavedIds } = await startSync({ drafts });

  expect(getUnsavedIds()).toEqual(['world-2']);
});

it('saves a World that was edited offline on reconnection', async () => {
  const { device, store, getUnsavedIds } = await startSync({ drafts: [], isConnected: false });
  act(() => store.getState().updateEdit(createTestDraft(), { isDirty: true }));

  act(() => device.state.setState({ isConnected: true }));
  await advanceTime(RETRY_DURATION_MS);

  expect(getUnsavedIds()).toEqual([]);
});
