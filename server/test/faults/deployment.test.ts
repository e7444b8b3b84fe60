import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, inject, onTestFinished } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing } from '../../dev/databases.js';
import { uploadTestPhoto } from '../support/account-helpers.js';
import { waitUntil } from '../support/map.js';
import { postTestPin } from '../support/pin-factory.js';
import { insertTestPlace } from '../support/place-factory.js';
import { createFollower } from '../support/social.js';
import { buildRelease, connectUser, it, runCommand, startServerProcess } from './server-process.js';
import { listInboxPinIds } from './workload.js';

/** The global teardown drops it by its prefix. */
async function createEmptyDatabase() {
  const name = `${inject('templateName')}_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(name);
  return buildDatabaseUrl(name);
}

async function runBuiltScript(scriptPath, env) {
  return runCommand(process.execPath, [join(await buildRelease(), scriptPath)], { env });
}

/** Returns the settings of a restored copy of the database and the photo directory. */
async function backUpAndRestore({ settings }) {
  const backupDirectory = await mkdtemp(join(tmpdir(), 'quanh-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const dumpPath = join(backupDirectory, 'quanh.dump');
  const DATABASE_URL = await createEmptyDatabase();
  const PHOTO_DIRECTORY = join(backupDirectory, 'photos');
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, settings.DATABASE_URL]);
  await cp(settings.PHOTO_DIRECTORY, PHOTO_DIRECTORY, { recursive: true });
  await runCommand('pg_restore', ['--single-transaction', '--dbname', DATABASE_URL, dumpPath]);
  return { DATABASE_URL, PHOTO_DIRECTORY };
}

beforeAll(() => buildRelease());

it('migrates an empty database and serves it with the required settings', async ({ server }) => {
  const DATABASE_URL = await createEmptyDatabase();
  await runBuiltScript('db/migrate-main.js', { DATABASE_URL });
  const instance = await startServerProcess(server, { DATABASE_URL });

  const response = await instance.guest.get('/pulse?lat=10&lng=106');

  expect(response.body).toEqual({ items: [], nextCursor: null });
});

it('exits with the name of each missing setting', async () => {
  const start = runBuiltScript('main.js', {});

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL.+PUBLIC_URL.+SMTP_URL.+MAIL_FROM.+PHOTO_DIRECTORY/),
  });
});

it('restores sessions, photos, search and queued jobs from a backup', async ({ server }) => {
  const follower = await createFollower(server);
  const author = await server.createUser();
  const pin = await postTestPin(author, { photoId: await uploadTestPhoto(author) });
  const place = await insertTestPlace(server, { name: 'Chợ Bến Thành' });

  const instance = await startServerProcess(server, await backUpAndRestore(server));

  await instance.guest.get(`/photos/${pin.photoId}`).expect(200);
  const { body } = await instance.guest.get('/search?query=cho+ben+thanh&lat=10.77&lng=106.7');
  expect(body.places).toMatchObject([{ id: place.id }]);
  await waitUntil(async () =>
    expect(await listInboxPinIds(connectUser(instance, follower))).toEqual([pin.id]),
  );
});
