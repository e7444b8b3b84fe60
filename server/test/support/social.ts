import { randomUUID } from 'node:crypto';
import { BEN_THANH } from './points.js';

export function buildFollowRequest(fields = {}) {
  return {
    id: randomUUID(),
    label: 'Home',
    ...BEN_THANH,
    radiusM: 1000,
    categories: [],
    ...fields,
  };
}

/** A new user with one `follow`. */
export async function createFollower(server, followFields = {}, userFields = {}) {
  const user = await server.createUser(userFields);
  const { body } = await user.api
    .post('/follows')
    .send(buildFollowRequest(followFields))
    .expect(201);
  return { ...user, follow: body };
}

export function sendReport(user, targetType, targetId) {
  return user.api.post('/reports').send({ id: randomUUID(), targetType, targetId, reason: 'spam' });
}

/** Sends simultaneous reports from `reporterCount` new users. */
export async function sendReports(server, reporterCount, targetType, targetId) {
  const users = await Promise.all(Array.from({ length: reporterCount }, () => server.createUser()));
  return Promise.all(users.map((user) => sendReport(user, targetType, targetId)));
}

export function sendAction(moderator, action, targetType, targetId) {
  return moderator.api
    .post('/moderation/actions')
    .send({ id: randomUUID(), action, targetType, targetId });
}
