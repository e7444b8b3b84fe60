import { describe, expect } from 'vitest';
import { pins } from '../../src/db/schema/pins.js';
import { users } from '../../src/db/schema/users.js';
import { EMAIL, readLatestCode, requestCode, verifyCode } from '../support/account-helpers.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

function submitForm(server, fields = {}) {
  return server.guest
    .post('/delete-account')
    .type('form')
    .send({ email: EMAIL, ...fields });
}

async function requestDeletionCode(server) {
  await submitForm(server).expect(200);
  return readLatestCode(server);
}

describe('the deletion page', () => {
  it('deletes the account with the mailed code', async ({ server }) => {
    await server.createUser({ email: EMAIL });

    await submitForm(server, { code: await requestDeletionCode(server) }).expect(200);

    expect(await server.database.$count(users)).toBe(0);
  });

  it('deletes the content when the box is checked', async ({ server }) => {
    const user = await server.createUser({ email: EMAIL });
    await insertTestPin(server, { authorId: user.id });

    await submitForm(server, { code: await requestDeletionCode(server), deleteContent: 'on' });

    expect(await server.database.$count(pins)).toBe(0);
  });

  it('answers the same whether or not the account exists', async ({ server }) => {
    const { text: textWithoutAccount } = await submitForm(server);
    await server.createUser({ email: EMAIL });

    expect((await submitForm(server)).text).toBe(textWithoutAccount);
  });

  it('tells the holder of the code that no account exists', async ({ server }) => {
    const { text } = await submitForm(server, { code: await requestDeletionCode(server) });

    expect(text).toContain('No account to delete');
  });

  it('offers another address when no account exists', async ({ server }) => {
    const { text } = await submitForm(server, { code: await requestDeletionCode(server) });

    expect(text).toContain('href="?lang=en">Use another address</a>');
  });

  it('refuses a sign-in code', async ({ server }) => {
    await server.createUser({ email: EMAIL });

    const { text } = await submitForm(server, { code: await requestCode(server) }).expect(401);

    expect(text).toContain('This code is wrong or has expired');
  });

  it('mails a code that cannot sign in', async ({ server }) => {
    await server.createUser({ email: EMAIL });

    const response = await verifyCode(server, { code: await requestDeletionCode(server) });

    expect(response.status).toBe(401);
  });

  it('returns an invalid address to its field as text', async ({ server }) => {
    const { text } = await submitForm(server, { email: '"><b>' }).expect(400);

    expect(text).toContain('value="&quot;>&lt;b>"');
  });
});
