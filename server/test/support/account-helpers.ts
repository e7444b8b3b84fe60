import sharp from 'sharp';

export const EMAIL = 'lan@example.com';

export function readLatestCode(server) {
  return server.mailer.outbox.at(-1).text.match(/^[A-Z\d]{8}$/m)[0];
}

export async function requestCode(server, { email = EMAIL, locale = 'en' } = {}) {
  await server.guest.post('/auth/email').send({ email, locale }).expect(204);
  return readLatestCode(server);
}

export function verifyCode(server, fields) {
  return server.guest.post('/auth/verify').send({ email: EMAIL, ...fields });
}

/** The body of `POST /auth/apple`, from a token with these `claims`. */
export async function buildAppleRequest(server, claims = {}) {
  const credential = await server.appleServer.issueCredential({ nonce: 'nonce-1', ...claims });
  return { ...credential, nonce: 'nonce-1', signUp: { displayName: 'Lan' } };
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function postPhoto(user, content) {
  return user.api.post('/photos').attach('photo', content, 'a.jpg');
}

/** Returns the id of a new, unattached photo. */
export async function uploadTestPhoto(user) {
  const { body } = await postPhoto(user, await createImage().jpeg().toBuffer()).expect(201);
  return body.id;
}

export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
