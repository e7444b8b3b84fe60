import { once } from 'node:events';
import { range } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { EMAIL, verifyCode } from '../support/account-helpers.js';
import { it } from '../support/test-server.js';

/** Starts an SMTP server on loopback and makes `server` send through it. */
async function connectSmtpServer(server, { timeoutMs, ...handlers } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
    ...handlers,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(stop);
  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  server.context.mailer = createSmtpMailer({ ...server.settings, SMTP_URL }, timeoutMs);
  return { mails, stop };
}

function postEmail(server) {
  return server.guest.post('/auth/email').send({ email: EMAIL, locale: 'vi' });
}

describe('sign-in over SMTP', () => {
  it('delivers a link whose code signs in', async ({ server }) => {
    await server.createUser({ email: EMAIL });
    const { mails } = await connectSmtpServer(server);
    await postEmail(server);
    const link = new URL(mails[0].text.match(/https:\S+/)[0]);

    const response = await verifyCode(server, Object.fromEntries(link.searchParams));

    expect(response.status).toBe(200);
  });

  it('delivers Vietnamese in the text and HTML parts', async ({ server }) => {
    const { mails } = await connectSmtpServer(server);

    await postEmail(server);

    expect(mails[0]).toMatchObject({
      from: { value: [{ name: 'Quanh', address: 'hello@quanh.test' }] },
      text: expect.stringContaining('Nhập mã này'),
      html: expect.stringContaining('Đăng nhập Quanh</a>'),
    });
  });

  it('returns 503 when the SMTP server is down', async ({ server }) => {
    await (await connectSmtpServer(server)).stop();

    const { body } = await postEmail(server);

    expect(body).toMatchObject({ status: 503, code: 'service_unavailable' });
  });

  it('returns 503 when the SMTP server stops answering', async ({ server }) => {
    await connectSmtpServer(server, { timeoutMs: 200, onMailFrom: () => undefined });

    expect((await postEmail(server)).status).toBe(503);
  });

  it('does not count failed mails toward the hourly limit', async ({ server }) => {
    await (await connectSmtpServer(server)).stop();
    await Promise.all(range(5).map(() => postEmail(server)));
    await connectSmtpServer(server);

    expect((await postEmail(server)).status).toBe(204);
  });
});
