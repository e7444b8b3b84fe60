import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCellUpload } from '../../../src/hooks/exploration/useCellUpload';
import { useExploredCellIds } from '../../../src/hooks/exploration/useExploration';
import { getMeOptions } from '../../../src/services/api/generated/@tanstack/react-query.gen';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { explorationStore } from '../../../src/stores/explorationStore';
import { advanceTime } from '../../support/interactions';
import { createTestRuntime, createWrapper, TEST_USER } from '../../support/renderWithApp';

const CELL_ID = 'w3gv7cp';
const RESPONSE_DELAY_MS = 1000;

/** A handler whose first response is `staleBody` and arrives after the upload's. */
function createRacingHandler(staleBody, freshBody) {
  return jest
    .fn(() => freshBody)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, staleBody)),
    );
}

async function uploadDuringFirstLoad() {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /config': () => DEFAULT_CONFIG,
      'POST /me/explored-cells': () => ({ newCellCount: 1, awardedXp: 1 }),
      'GET /me/explored-cells': createRacingHandler({ cellIds: [] }, { cellIds: [CELL_ID] }),
      'GET /me': createRacingHandler(TEST_USER, { ...TEST_USER, xp: 1 }),
    },
  });
  const store = runtime.stores.get(explorationStore, TEST_USER.id);
  const { result } = renderHook(
    () => {
      useCellUpload();
      const { data: user } = useQuery(getMeOptions({ client: runtime.client }));
      return { user, cellIds: useExploredCellIds() };
    },
    { wrapper: createWrapper(runtime) },
  );
  await advanceTime(0);
  act(() => store.getState().addCell({ cellId: CELL_ID, day: '2027-01-08' }));
  await advanceTime(2 * RESPONSE_DELAY_MS);
  return result.current;
}

it('shows the XP of a cell that is uploaded while the user loads', async () => {
  const { user } = await uploadDuringFirstLoad();

  expect(user.xp).toBe(1);
});

it('reveals a cell that is uploaded while the cells load', async () => {
  const { cellIds } = await uploadDuringFirstLoad();

  expect(cellIds).toEqual([CELL_ID]);
});
