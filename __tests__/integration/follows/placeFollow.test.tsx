import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePlaceFollow } from '../../../src/hooks/follows/usePlaceFollow';
import {
  createProblem,
  createTestRuntime,
  createWrapper,
  TEST_USER,
} from '../../support/renderWithApp';
import { buildFollow, buildPage } from '../../support/socialFactory';

const PLACE = { id: 'place-1', name: 'Ben Thanh Market', nameVi: null, lat: 10.77, lng: 106.69 };

function renderPlaceFollow(routes) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { 'GET /follows': () => buildPage(), ...routes },
  });
  runtime.services.push.state.setState({ permission: 'granted' });
  return renderHook(() => usePlaceFollow(PLACE), { wrapper: createWrapper(runtime) }).result;
}

it('creates a 200 m follow of the place', async () => {
  const handleCreate = jest.fn(buildFollow);
  const result = renderPlaceFollow({ 'POST /follows': handleCreate });

  act(() => result.current.toggleFollow());

  await waitFor(() =>
    expect(handleCreate.mock.lastCall[0].body).toMatchObject({
      placeId: 'place-1',
      label: 'Ben Thanh Market',
      radiusM: 200,
    }),
  );
});

it('deletes the follow of a followed place', async () => {
  const handleDelete = jest.fn();
  const result = renderPlaceFollow({
    'GET /follows': () => buildPage([buildFollow({ placeId: 'place-1' })]),
    'DELETE /follows/follow-1': handleDelete,
  });
  await waitFor(() => expect(result.current.isFollowed).toBe(true));

  act(() => result.current.toggleFollow());

  await waitFor(() => expect(handleDelete).toHaveBeenCalledTimes(1));
});

it('reverts when the server refuses the follow', async () => {
  let rejectResponse;
  const response = new Promise((_resolve, reject) => (rejectResponse = reject));
  const result = renderPlaceFollow({ 'POST /follows': () => response });
  act(() => result.current.toggleFollow());
  await waitFor(() => expect(result.current.isFollowed).toBe(true));

  rejectResponse(createProblem(409, 'limit_reached'));

  await waitFor(() => expect(result.current.isFollowed).toBe(false));
});
