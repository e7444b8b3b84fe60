import { range, retry } from 'es-toolkit';
import { pins } from '../../src/db/schema/pins.js';
import { users } from '../../src/db/schema/users.js';
import { buildPinRequest } from '../support/pin-factory.js';
import { connectUser } from './server-process.js';

const WRITER_COUNT = 8;
const PINS_PER_WRITER = 10;

export const EXPECTED_TOTALS = { pinCount: 80, totalXp: 800 };

/** Sends the same request until the server answers with anything but 503, as the app does. */
function sendUntilAnswered(sendRequest) {
  return retry(
    async () => {
      const { status } = await sendRequest();
      if (status === 503) throw new Error('Received status=503');
      return status;
    },
    { retries: 400, delay: 50 },
  );
}

/** Posts 80 pins from 8 concurrent users. `onAnswer` receives the number of answers so far. */
export async function postPins(server, getInstance, onAnswer) {
  const writers = await Promise.all(range(WRITER_COUNT).map(() => server.createUser()));
  const statuses = [];
  await Promise.all(
    writers.map(async (writer) => {
      for (const request of range(PINS_PER_WRITER).map(() => buildPinRequest())) {
        statuses.push(
          await sendUntilAnswered(() =>
            connectUser(getInstance(), writer).api.post('/pins').send(request),
          ),
        );
        await onAnswer(statuses.length);
      }
    }),
  );
  return statuses;
}

export async function getTotals({ database }) {
  const rows = await database.select({ xp: users.xp }).from(users);
  return {
    pinCount: await database.$count(pins),
    totalXp: rows.reduce((sum, { xp }) => sum + xp, 0),
  };
}

export async function listInboxPinIds(user) {
  const { body } = await user.api.get('/notifications').expect(200);
  return body.items.map(({ pinId }) => pinId);
}

/** Counts the waiting and running jobs that requests enqueued. */
export async function countNotificationJobs({ database }) {
  const { rowCount } = await database.execute(`select from graphile_worker.jobs
    where task_identifier in ('send_pin_notifications', 'send_comment_notification')`);
  return rowCount;
}
