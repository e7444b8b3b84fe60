import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refetchLatest } from '../../../src/services/api/refetchLatest';

const RESPONSE_TIME_MS = 1000;

/** Observes a query whose response holds `server.version` as it was when the request started. */
function observeSlowQuery() {
  const queryClient = new QueryClient();
  const server = { version: 0 };
  const queryFn = () =>
    new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS, server.version));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['tile'],
    queryFn,
    initialData: 0,
    staleTime: Infinity,
  });
  observer.subscribe(() => undefined);
  return {
    getVersion: () => observer.getCurrentResult().data,
    async publishChanges(changeCount) {
      for (let index = 0; index < changeCount; index++) {
        server.version += 1;
        void refetchLatest(queryClient, ['tile']);
        await jest.advanceTimersByTimeAsync(400);
      }
    },
  };
}

it('shows a response while changes arrive faster than responses', async () => {
  const query = observeSlowQuery();

  await query.publishChanges(3);

  expect(query.getVersion()).toBe(1);
});

it('ends on the last change', async () => {
  const query = observeSlowQuery();

  await query.publishChanges(3);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(query.getVersion()).toBe(3);
});
