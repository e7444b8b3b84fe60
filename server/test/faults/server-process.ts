import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { once as memoizeOnce } from 'es-toolkit';
import supertest from 'supertest';
import { onTestFinished, test } from 'vitest';
import { deleteAllRows } from '../../dev/databases.js';
import { systemClock } from '../../src/adapters/clock.js';
import { startTestServer } from '../support/test-server.js';

export const runCommand = promisify(execFile);

/** Lays out `dist` and `migrations` as in a deployment, once for each test worker. */
export const buildRelease = memoizeOnce(async () => {
  const releaseDirectory = join('.data', `test-release-${process.env.VITEST_POOL_ID}`);
  const outputDirectory = join(releaseDirectory, 'dist');
  await rm(releaseDirectory, { recursive: true, force: true });
  await runCommand('npm', ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory]);
  await cp('migrations', join(releaseDirectory, 'migrations'), { recursive: true });
  return outputDirectory;
});

/** The five required settings, and a free loopback port. */
function buildEnvironment({ settings }) {
  return {
    DATABASE_URL: settings.DATABASE_URL,
    PUBLIC_URL: 'https://quanh.test',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@quanh.test',
    PHOTO_DIRECTORY: settings.PHOTO_DIRECTORY,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the production build, with its job worker, on the database and photos of `server`. */
export async function startServerProcess(server, environmentOverrides = {}) {
  const child = spawn(process.execPath, [join(await buildRelease(), 'main.js')], {
    env: { ...buildEnvironment(server), ...environmentOverrides },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const stop = (signal) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(() => stop('SIGKILL'));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server is listening')) resolve(JSON.parse(line).port);
    });
    exitCode.then((code) => reject(new Error(`The server exited with exitCode=${code}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  return { url, guest: supertest(url), stop };
}

/** Returns `user` with an `api` client that talks to `instance`. */
export function connectUser(instance, user) {
  return { ...user, api: supertest.agent(instance.url).auth(user.token, { type: 'bearer' }) };
}

/** Vitest's `it`, with an in-process `server` that shares the system clock with the processes. */
export const it = test.extend({
  server: async ({ onTestFinished }, use) => {
    const server = await startTestServer({ clock: systemClock });
    onTestFinished(server.stop);
    await deleteAllRows(server.database);
    await use(server);
  },
});
