import { minutesToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin, sendConfirmation } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

function sendFloodDepth(user, pin) {
  return user.api.put(`/pins/${pin.id}/flood-depth`).send({ floodDepth: 'seat' });
}

async function createConfirmedPin(server, fields = {}) {
  const user = await server.createUser();
  const pin = await insertTestPin(server, fields);
  await sendConfirmation(user, pin).expect(201);
  return { user, pin };
}

describe('PUT /pins/{id}/flood-depth', () => {
  it('stores the depth and its time without another confirmation', async ({ server }) => {
    const { user, pin } = await createConfirmedPin(server);
    server.clock.advance(minutesToMilliseconds(10));

    const { body } = await sendFloodDepth(user, pin).expect(200);

    expect(body).toMatchObject({
      floodDepth: 'seat',
      floodDepthAt: '2027-01-08T10:10:00.000Z',
      confirmCount: 1,
    });
  });

  it('returns 403 to a user who has not confirmed the pin', async ({ server }) => {
    const { pin } = await createConfirmedPin(server);

    const { body } = await sendFloodDepth(await server.createUser(), pin);

    expect(body).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it('returns 403 more than 10 minutes after the confirmation', async ({ server }) => {
    const { user, pin } = await createConfirmedPin(server);
    server.clock.advance(minutesToMilliseconds(11));

    const { body } = await sendFloodDepth(user, pin);

    expect(body).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it('returns 400 for a pin of another category', async ({ server }) => {
    const { user, pin } = await createConfirmedPin(server, { category: 'traffic' });

    const { body } = await sendFloodDepth(user, pin);

    expect(body).toMatchObject({ status: 400, code: 'validation_failed' });
  });
});
