import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../src/context.js';
import { JOBS } from '../src/modules/index.js';
import { createSession } from '../src/modules/sessions/sessions.service.js';
import { toUser } from '../src/modules/users/users.mappers.js';
import { deleteAllRows } from './databases.js';
import type { DevDependencies } from './dependencies.js';
import { seedCity } from './seed/index.js';
import { findOrCreateUser, TEST_LOGINS } from './seed/users.seed.js';

const loginSchema = z.object({
  email: z.email(),
  displayName: z.string(),
  role: z.enum(['user', 'moderator']).default('user'),
});
const appleCredentialSchema = z.object({ nonce: z.string() });
const clockSchema = z.object({ offsetMs: z.number() });
const resetSchema = z.object({ isSeeded: z.boolean() });

/** The routes under `/dev` that the preview's control panel and the end-to-end tests call. */
export function createControlRouter(
  { appleServer, clock, mailer, pushSender, database, settings }: DevDependencies,
  getContext: () => Context,
): Router {
  const router = Router().use('/dev', express.json());

  router.get('/dev/state', (_request, response) => {
    response.json({
      logins: TEST_LOGINS,
      clockOffsetMs: clock.offsetMs,
      outbox: mailer.outbox,
      pushMessages: pushSender.messages,
    });
  });

  router.post('/dev/sessions', async (request, response) => {
    const user = await findOrCreateUser(getContext(), loginSchema.parse(request.body));
    response.json({
      token: await createSession(database, user.id, clock.now()),
      user: toUser(settings, user),
    });
  });

  router.post('/dev/apple-credential', async (request, response) => {
    response.json(await appleServer.issueCredential(appleCredentialSchema.parse(request.body)));
  });

  router.put('/dev/clock', async (request, response) => {
    clock.offsetMs = clockSchema.parse(request.body).offsetMs;
    for (const job of JOBS) if (job.schedule) await job.run(getContext(), {});
    response.status(204).end();
  });

  router.post('/dev/reset', async (request, response) => {
    const { isSeeded } = resetSchema.parse(request.body);
    clock.offsetMs = 0;
    mailer.outbox = [];
    pushSender.messages = [];
    await deleteAllRows(database);
    if (isSeeded) await seedCity(getContext());
    response.status(204).end();
  });

  return router;
}
