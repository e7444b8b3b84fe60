import { randomUUID } from 'node:crypto';
import { insertTestPin } from '../support/pin-factory.js';
import { sendReport } from '../support/social.js';
import { it } from '../support/test-server.js';

it('returns 409 for a second report by one user', async ({ server }) => {
  const user = await server.createUser();
  const pin = await insertTestPin(server);
  await sendReport(user, 'pin', pin.id).expect(201);
  await sendReport(user, 'pin', pin.id).expect(409);
});

it("returns 422 for a report of the user's own pin", async ({ server }) => {
  const user = await server.createUser();
  const pin = await insertTestPin(server, { authorId: user.id });
  await sendReport(user, 'pin', pin.id).expect(422);
});

it('returns 429 after 30 report requests in an hour', async ({ server }) => {
  const user = await server.createUser();
  const pin = await insertTestPin(server);
  await Promise.all(Array.from({ length: 30 }, () => sendReport(user, 'pin', randomUUID())));
  await sendReport(user, 'pin', pin.id).expect(429);
});
