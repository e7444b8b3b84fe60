import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { buildPinRequest, insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';
import { createPublishedWorld } from '../support/world-factory.js';
import { listBadValues } from './bad-values.js';
import { OPERATIONS, sendRequest } from './operations.js';
import { createReward } from './resources.js';
import { buildValidRequest } from './valid-requests.js';

const GZIP = { 'Content-Encoding': 'gzip' };
const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
const BAD_TEXTS = listBadValues({ type: 'string' }).filter((value) => typeof value === 'string');

const BAD_BODIES = [
  { name: 'truncated JSON', rawBody: '{"id":', expected: 400 },
  { name: 'deep nesting', rawBody: '['.repeat(100_000) + ']'.repeat(100_000), expected: 400 },
  { name: 'corrupt gzip', rawBody: '{}', headers: GZIP, expected: 400 },
  { name: 'an oversized body', rawBody: ' '.repeat(300_000), expected: 413 },
  { name: 'oversized gzip', rawBody: gzipSync(' '.repeat(1e7)), headers: GZIP, expected: 413 },
  {
    name: 'an unknown charset',
    rawBody: '{}',
    headers: { 'Content-Type': 'application/json; charset=ebcdic' },
    expected: 415,
  },
];

const JSON_OPERATIONS = OPERATIONS.filter(
  ({ requestBody }) => requestBody?.content['application/json'],
);

describe('bodies', () => {
  it.for(BAD_BODIES)('refuses $name on every JSON route', async (badBody, { server }) => {
    const caller = await server.createUser({ role: 'moderator' });
    const statuses = new Set();

    for (const operation of JSON_OPERATIONS) {
      const request = await buildValidRequest(operation, { server, owner: caller, caller });
      statuses.add(await sendRequest(server, operation, { ...request, ...badBody }));
    }

    expect([...statuses]).toEqual([badBody.expected]);
  });
});

it('serves Pulse at 0, 0 beside a pin whose latitude is nearly 0', async ({ server }) => {
  const user = await server.createUser();
  await user.api.post('/pins').send(buildPinRequest({ lat: 1e-200, lng: 0 }));

  const response = await server.guest.get('/pulse?lat=0&lng=0');

  expect(response.body.items).toHaveLength(1);
});

async function listPageRequests(server) {
  const owner = await server.createUser();
  const rewardId = await createReward({ owner });
  const { body: link } = await owner.api.post(`/rewards/${rewardId}/shop-link`).expect(201);
  const shopParams = { token: link.url.split('/').at(-1) };
  const email = 'lan@example.com';
  return [
    { path: '/privacy' },
    { path: '/terms' },
    { path: '/sign-in', query: { email, code: 'ABCD2345' } },
    { path: '/p/{id}', params: { id: (await insertTestPin(server)).id } },
    { path: '/w/{id}', params: { id: (await createPublishedWorld(server)).id } },
    { path: '/shop/{token}', params: shopParams },
    { path: '/shop/{token}', params: shopParams, form: { action: 'redeem', code: 'ABCD2345' } },
    { path: '/delete-account' },
    { path: '/delete-account', form: { email, code: 'ABCD2345', deleteContent: 'on' } },
  ].map((page) => ({ ...page, query: { lang: 'vi', ...page.query } }));
}

/** One copy of `page` for each bad text in each of its fields. */
function mutatePageRequest(page) {
  return ['params', 'query', 'form'].flatMap((part) =>
    Object.keys(page[part] ?? {}).flatMap((name) =>
      BAD_TEXTS.map((text) => ({ ...page, [part]: { ...page[part], [name]: text } })),
    ),
  );
}

function sendPageRequest(server, { path, form, ...request }) {
  if (!form) return sendRequest(server, { method: 'GET', path }, request);
  const rawBody = Object.entries(form)
    .map((entry) => entry.join('='))
    .join('&');
  return sendRequest(server, { method: 'POST', path }, { ...request, rawBody, headers: FORM });
}

it('gives no server error for a bad field of an HTML page', async ({ server }) => {
  const failedRequests = [];

  for (const request of (await listPageRequests(server)).flatMap(mutatePageRequest)) {
    if ((await sendPageRequest(server, request)) >= 500) failedRequests.push(request);
  }

  expect(failedRequests).toEqual([]);
});
