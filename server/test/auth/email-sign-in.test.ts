import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { emailCodes } from '../../src/db/schema/auth.js';
import { countStatuses, EMAIL, requestCode, verifyCode } from '../support/account-helpers.js';
import { it } from '../support/test-server.js';

const SIGN_UP = { displayName: 'Lan' };

function postEmail(server, email = EMAIL) {
  return server.guest.post('/auth/email').send({ email, locale: 'en' });
}

function sendWrongCodes(server, attemptCount) {
  return Promise.all(range(attemptCount).map(() => verifyCode(server, { code: '00000000' })));
}

describe('POST /auth/email', () => {
  it('mails a link that holds the address and the code', async ({ server }) => {
    const code = await requestCode(server, { email: 'lan+map@example.com' });

    expect(server.mailer.outbox[0].text).toContain(
      `https://quanh.test/sign-in?email=lan%2Bmap%40example.com&code=${code}`,
    );
  });

  it('writes the mail in the requested language', async ({ server }) => {
    await requestCode(server, { locale: 'vi' });

    expect(server.mailer.outbox[0].subject).toBe('Mã đăng nhập Quanh của bạn');
  });

  it('stores neither the code nor the address in clear text', async ({ server }) => {
    const code = await requestCode(server);

    const storedText = JSON.stringify(await server.database.select().from(emailCodes));

    expect(storedText).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });

  it.for(['lan', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'returns 400 for the address %j',
    async (email, { server }) => {
      const { body } = await postEmail(server, email);

      expect(body).toMatchObject({ status: 400, fields: ['email'] });
    },
  );

  it('sends 5 mails for 12 simultaneous requests', async ({ server }) => {
    const responses = await Promise.all(range(12).map(() => postEmail(server)));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
  });

  it('gives the time until the oldest of 5 mails is an hour old', async ({ server }) => {
    await Promise.all(range(5).map(() => postEmail(server)));
    server.clock.advance(minutesToMilliseconds(20));

    const response = await postEmail(server);

    expect(response.headers['retry-after']).toBe('2400');
  });

  it('sends again an hour after 5 mails', async ({ server }) => {
    await Promise.all(range(5).map(() => postEmail(server)));
    server.clock.advance(hoursToMilliseconds(1));

    expect((await postEmail(server)).status).toBe(204);
  });

  it('accepts 300 requests from one IP address', async ({ server }) => {
    const responses = await Promise.all(
      range(300).map((index) => postEmail(server, `user${index}@example.com`)),
    );

    expect(countStatuses(responses)).toEqual({ 204: 300 });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token for the existing account', async ({ server }) => {
    const user = await server.createUser({ email: EMAIL });
    const { body } = await verifyCode(server, { code: await requestCode(server) });

    const response = await server.guest.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body.id).toBe(user.id);
  });

  it('returns account_not_found for an unknown address', async ({ server }) => {
    const { body } = await verifyCode(server, { code: await requestCode(server) });

    expect(body).toMatchObject({ status: 404, code: 'account_not_found' });
  });

  it('creates the account with the code that returned account_not_found', async ({ server }) => {
    const code = await requestCode(server, { locale: 'vi' });
    await verifyCode(server, { code });

    const { body } = await verifyCode(server, { code, signUp: SIGN_UP });

    expect(body.user).toMatchObject({
      email: EMAIL,
      displayName: 'Lan',
      locale: 'vi',
      hasChosenVisibility: false,
    });
  });

  it('refuses a display name with a blocked word', async ({ server }) => {
    const code = await requestCode(server);

    const { body } = await verifyCode(server, { code, signUp: { displayName: 'Scam Lan' } });

    expect(body).toMatchObject({ code: 'text_not_allowed', fields: ['signUp.displayName'] });
  });

  it('ignores letter case and surrounding spaces', async ({ server }) => {
    const code = ` ${(await requestCode(server)).toLowerCase()} `;

    const response = await verifyCode(server, {
      email: ' LAN@Example.com ',
      code,
      signUp: SIGN_UP,
    });

    expect(response.status).toBe(200);
  });

  it('refuses the code of another address', async ({ server }) => {
    const code = await requestCode(server, { email: 'huy@example.com' });

    const { body } = await verifyCode(server, { code, signUp: SIGN_UP });

    expect(body).toMatchObject({ status: 401, code: 'code_invalid' });
  });

  it('accepts the earlier of two codes', async ({ server }) => {
    const code = await requestCode(server);
    await requestCode(server);

    expect((await verifyCode(server, { code, signUp: SIGN_UP })).status).toBe(200);
  });

  it('refuses a code after 15 minutes', async ({ server }) => {
    const code = await requestCode(server);
    server.clock.advance(minutesToMilliseconds(15));

    expect((await verifyCode(server, { code, signUp: SIGN_UP })).status).toBe(401);
  });

  it('accepts one of 10 simultaneous uses of a code', async ({ server }) => {
    const code = await requestCode(server);

    const responses = await Promise.all(
      range(10).map(() => verifyCode(server, { code, signUp: SIGN_UP })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 9 });
  });

  it.for([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts returns %i for the code',
    async ([attemptCount, expectedStatus], { server }) => {
      const code = await requestCode(server);
      await sendWrongCodes(server, attemptCount);

      expect((await verifyCode(server, { code, signUp: SIGN_UP })).status).toBe(expectedStatus);
    },
  );
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async ({ server }) => {
    const user = await server.createUser();

    await user.api.post('/auth/sign-out').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });
});

describe('GET /sign-in', () => {
  it('links to the app with the address and the code', async ({ server }) => {
    const { text } = await server.guest.get('/sign-in').query({ email: EMAIL, code: 'ABCD2345' });

    expect(text).toContain('href="quanh://sign-in?email=lan%40example.com&amp;code=ABCD2345"');
  });

  it('leaves the code valid after a mail scanner opens the link', async ({ server }) => {
    const code = await requestCode(server);

    await server.guest.get('/sign-in').query({ email: EMAIL, code }).expect(200);

    expect((await verifyCode(server, { code, signUp: SIGN_UP })).status).toBe(200);
  });

  it('shows the not-found page for a malformed link', async ({ server }) => {
    const response = await server.guest.get('/sign-in').query({ email: EMAIL, code: '<script>' });

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  });
});
