import { useQuery } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useInvalidate } from '../../../src/hooks/useInvalidate';
import { getMeOptions } from '../../../src/services/api/generated/@tanstack/react-query.gen';
import { advanceTime } from '../../support/interactions';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';

const RESPONSE_TIME_MS = 1000;

it('shows a write that happened during the first load', async () => {
  const user = { xp: 0 };
  const getUser = () =>
    new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS, { ...user }));
  const runtime = createTestRuntime({ routes: { 'GET /me': getUser } });
  const { result } = renderHook(
    () => ({ ...useQuery(getMeOptions({ client: runtime.client })), invalidate: useInvalidate() }),
    { wrapper: createWrapper(runtime) },
  );
  await advanceTime(0);
  await advanceTime(RESPONSE_TIME_MS / 2);

  user.xp = 10;
  result.current.invalidate('getMe');
  await advanceTime(RESPONSE_TIME_MS * 3);

  expect(result.current.data).toEqual({ xp: 10 });
});
