import { connectEventStream } from '../../../src/services/events/connectEventStream';

/** A response that yields `chunks` and then stays open until it is aborted. */
function createOpenResponse(signal, chunks = []) {
  const read = () =>
    chunks.length > 0
      ? Promise.resolve({ done: false, value: chunks.shift() })
      : new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  return { ok: true, body: { getReader: () => ({ read }) } };
}

function connectStream(transport, onEvent = jest.fn()) {
  return connectEventStream({
    transport,
    url: 'https://api.quanh.test/events',
    token: undefined,
    onEvent,
  });
}

it('joins an event that is split inside a multi-byte character', async () => {
  const bytes = Buffer.from('data: {"type":"notification","title":"Ngập"}\n\n');
  const splitIndex = bytes.indexOf('ậ') + 1;
  const onEvent = jest.fn();

  connectStream(
    async (_url, { signal }) =>
      createOpenResponse(signal, [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)]),
    onEvent,
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(onEvent.mock.calls).toEqual([[{ type: 'notification', title: 'Ngập' }]]);
});

it('doubles the delay after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const transport = jest.fn().mockRejectedValue(new Error('Connection refused'));

  connectStream(transport);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(transport).toHaveBeenCalledTimes(4);
});

it('reconnects after a minute without a heartbeat', async () => {
  const transport = jest.fn(async (_url, { signal }) => createOpenResponse(signal));

  connectStream(transport);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(transport).toHaveBeenCalledTimes(2);
});

it('does not reconnect after it was closed', async () => {
  const transport = jest.fn(async (_url, { signal }) => createOpenResponse(signal));
  const closeStream = connectStream(transport);
  await jest.advanceTimersByTimeAsync(0);

  closeStream();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(transport).toHaveBeenCalledTimes(1);
});
