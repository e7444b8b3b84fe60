import { groupBy, uniq } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { expect } from 'vitest';
import { rateLimits } from '../../src/db/schema/rate-limits.js';
import { it } from '../support/test-server.js';
import { listBadValues } from './bad-values.js';
import { EXPECTED_ACCESS } from './expected-access.js';
import { listRequestFields, OPERATIONS, sendRequest } from './operations.js';
import { buildValidRequest } from './valid-requests.js';

/** Fields of one name change together, so that `lat` stays in range of `devicePosition.lat`. */
function listMutations(operation) {
  const fieldsByName = groupBy(
    listRequestFields(operation),
    ({ keys }) => `${keys[0]} ${keys.at(-1)}`,
  );
  return Object.entries(fieldsByName).flatMap(([name, fields]) =>
    uniq(fields.flatMap(({ schema }) => listBadValues(schema)))
      // A URL holds text only.
      .filter((value) => name.startsWith('body') || typeof value !== 'object')
      .map((value) => ({ name, fields, value })),
  );
}

function applyMutation(request, { fields, value }) {
  const mutatedRequest = structuredClone(request);
  for (const { keys } of fields) set(mutatedRequest, keys, structuredClone(value));
  return mutatedRequest;
}

/** Builds a request that succeeds as it is, on new resources and with unused limits. */
async function buildAcceptedRequest(server, operation) {
  await server.database.delete(rateLimits);
  const caller = await server.createUser({ role: 'moderator' });
  const isOwnerRefused = EXPECTED_ACCESS[operation.operationId].owner >= 400;
  const owner = isOwnerRefused ? await server.createUser() : caller;
  return buildValidRequest(operation, { server, caller, owner });
}

async function listServerErrors(server, operation) {
  const serverErrors = [];
  let request = await buildAcceptedRequest(server, operation);
  for (const mutation of listMutations(operation)) {
    const status = await sendRequest(server, operation, applyMutation(request, mutation));
    if (status >= 500) serverErrors.push({ field: mutation.name, value: mutation.value, status });
    // After a write, the same request would be a replay that skips the handler's work.
    if (status < 300 && operation.method !== 'GET') {
      request = await buildAcceptedRequest(server, operation);
    }
  }
  return serverErrors;
}

const OPERATIONS_WITH_FIELDS = OPERATIONS.filter(
  (operation) => listRequestFields(operation).length > 0,
);

it.for(OPERATIONS_WITH_FIELDS)(
  'gives no server error for a bad field of $operationId',
  // One operation takes up to several hundred requests.
  { timeout: 180_000 },
  async (operation, { server }) => {
    expect(await listServerErrors(server, operation)).toEqual([]);
  },
);
