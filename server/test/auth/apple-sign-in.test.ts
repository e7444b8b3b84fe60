import { getUnixTime } from 'date-fns';
import { describe, expect } from 'vitest';
import { createAppleClient } from '../../src/adapters/apple-client.js';
import { buildAppleRequest, EMAIL } from '../support/account-helpers.js';
import { it, START_TIME } from '../support/test-server.js';

function postApple(server, request) {
  return server.guest.post('/auth/apple').send(request);
}

async function signInWithClaims(server, claims) {
  return postApple(server, await buildAppleRequest(server, claims));
}

describe('POST /auth/apple', () => {
  it('returns account_not_found without signUp', async ({ server }) => {
    const request = await buildAppleRequest(server);

    const { body } = await postApple(server, { ...request, signUp: undefined });

    expect(body).toMatchObject({ status: 404, code: 'account_not_found' });
  });

  it('creates the account with the credential that returned 404', async ({ server }) => {
    const request = await buildAppleRequest(server, { email: EMAIL });
    await postApple(server, { ...request, signUp: undefined });

    const { body } = await postApple(server, request);

    expect(body.user).toMatchObject({ email: EMAIL, displayName: 'Lan' });
  });

  it('finds the account by sub after the address changes', async ({ server }) => {
    await signInWithClaims(server, { email: EMAIL });

    const { body } = await signInWithClaims(server, { email: 'new@example.com' });

    expect(body.user.email).toBe(EMAIL);
  });

  it.for([true, 'true'])(
    'links by address when email_verified is %j',
    async (isVerified, { server }) => {
      const user = await server.createUser({ email: EMAIL });

      const { body } = await signInWithClaims(server, { email: EMAIL, email_verified: isVerified });

      expect(body.user.id).toBe(user.id);
    },
  );

  it.for([false, 'false'])(
    'refuses the address when email_verified is %j',
    async (isVerified, { server }) => {
      await server.createUser({ email: EMAIL });

      const { body } = await signInWithClaims(server, { email: EMAIL, email_verified: isVerified });

      expect(body.code).toBe('apple_token_invalid');
    },
  );

  it.for([
    ['issuer', { iss: 'https://issuer.test' }],
    ['audience', { aud: 'app.other' }],
    ['nonce', { nonce: 'nonce-2' }],
    ['expiry', { exp: getUnixTime(START_TIME) }],
  ])('refuses a token with a wrong %s', async ([, claims], { server }) => {
    const { body } = await signInWithClaims(server, claims);

    expect(body).toMatchObject({ status: 401, code: 'apple_token_invalid' });
  });

  it('refuses a token with a wrong signature', async ({ server }) => {
    const request = await buildAppleRequest(server);
    const [header, payload] = request.identityToken.split('.');
    const [, , otherSignature] = (
      await buildAppleRequest(server, { sub: 'other' })
    ).identityToken.split('.');

    const { body } = await postApple(server, {
      ...request,
      identityToken: [header, payload, otherSignature].join('.'),
    });

    expect(body.code).toBe('apple_token_invalid');
  });

  it('refuses a token that is not a JWT', async ({ server }) => {
    const request = await buildAppleRequest(server);

    const { body } = await postApple(server, { ...request, identityToken: 'a.b.c' });

    expect(body.code).toBe('apple_token_invalid');
  });

  it('refuses a used authorization code', async ({ server }) => {
    const request = await buildAppleRequest(server);
    await postApple(server, request).expect(200);

    expect((await postApple(server, request)).status).toBe(401);
  });

  it('refuses the authorization code of another user', async ({ server }) => {
    const { authorizationCode } = await buildAppleRequest(server, { sub: 'other' });

    const response = await postApple(server, {
      ...(await buildAppleRequest(server)),
      authorizationCode,
    });

    expect(response.status).toBe(401);
  });

  it('signs in by the token alone without APPLE_PRIVATE_KEY', async ({ server }) => {
    const settings = { ...server.settings, APPLE_PRIVATE_KEY: undefined };
    server.context.appleClient = createAppleClient(settings, server.appleServer.fetch);

    expect((await signInWithClaims(server, {})).status).toBe(200);
  });

  describe.for(['failing', 'unresponsive'])('while Apple is %s', (availability) => {
    function interruptApple(server) {
      server.appleServer.availability = availability;
    }

    it('returns 503 when the keys are not cached', async ({ server }) => {
      server.context.appleClient = createAppleClient(server.settings, server.appleServer.fetch, 50);
      interruptApple(server);

      expect((await signInWithClaims(server, {})).status).toBe(503);
    });

    it('returns 503 when only the code exchange fails', async ({ server }) => {
      server.context.appleClient = createAppleClient(server.settings, server.appleServer.fetch, 50);
      await postApple(server, await buildAppleRequest(server)).expect(200);
      interruptApple(server);

      expect((await signInWithClaims(server, {})).status).toBe(503);
    });
  });
});

describe('deleting an Apple account', () => {
  async function deleteAccount(server, token) {
    await server.guest.delete('/me').auth(token, { type: 'bearer' }).expect(204);
    await server.runQueuedJobs();
  }

  it('revokes the refresh token', async ({ server }) => {
    const { body } = await signInWithClaims(server, {});
    expect(server.appleServer.activeRefreshTokens.size).toBe(1);

    await deleteAccount(server, body.token);

    expect(server.appleServer.activeRefreshTokens.size).toBe(0);
  });

  it('succeeds while Apple is failing', async ({ server }) => {
    const { body } = await signInWithClaims(server, {});
    server.appleServer.availability = 'failing';

    await deleteAccount(server, body.token);

    expect((await server.guest.get('/me').auth(body.token, { type: 'bearer' })).status).toBe(401);
  });
});
