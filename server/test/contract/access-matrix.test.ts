import { expect } from 'vitest';
import { it, START_TIME } from '../support/test-server.js';
import { EXPECTED_ACCESS } from './expected-access.js';
import { OPERATIONS, sendRequest } from './operations.js';
import { buildValidRequest } from './valid-requests.js';

async function getStatusByCaller(server, operation) {
  const owner = await server.createUser();
  const callers = {
    guest: null,
    otherUser: await server.createUser(),
    suspendedUser: await server.createUser({ suspendedAt: START_TIME }),
    moderator: await server.createUser({ role: 'moderator' }),
    owner,
  };
  const statusByCaller = {};
  for (const [name, caller] of Object.entries(callers)) {
    const request = await buildValidRequest(operation, { server, owner, caller });
    statusByCaller[name] = await sendRequest(server, operation, request);
  }
  return statusByCaller;
}

it('has an expectation for exactly the operations of openapi.json', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(Object.keys(EXPECTED_ACCESS).sort()).toEqual(operationIds.sort());
});

it.for(OPERATIONS)('answers each caller of $operationId', async (operation, { server }) => {
  expect(await getStatusByCaller(server, operation)).toEqual(
    EXPECTED_ACCESS[operation.operationId],
  );
});
