import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { it } from '../support/test-server.js';

function runCli(server, ...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', ...args], {
    env: { DATABASE_URL: server.settings.DATABASE_URL },
    encoding: 'utf8',
  });
}

/** Uses the server's temporary directory, which is removed after the test. */
async function writeImportFile(server, content) {
  const path = join(server.settings.PHOTO_DIRECTORY, 'places.csv');
  await writeFile(path, content);
  return path;
}

describe('import-places', () => {
  it('prints the report and exits with 0', async ({ server }) => {
    const path = await writeImportFile(server, 'name,type,lat,lng\nChợ Mới,market,10.77,106.69');

    expect(runCli(server, 'import-places', path)).toMatchObject({
      status: 0,
      stdout: 'Imported: 1\n  market: 1\nSkipped: 0\n',
    });
  });

  it('prints the cause and exits with 1 for a bad file', async ({ server }) => {
    const path = await writeImportFile(server, '');

    expect(runCli(server, 'import-places', path)).toMatchObject({
      status: 1,
      stderr: 'error: The file is empty.\n',
    });
  });
});

describe('load-featured-worlds', () => {
  it('adds the English and the Vietnamese World', ({ server }) => {
    expect(runCli(server, 'load-featured-worlds').stdout).toBe('Featured Worlds added: 2\n');
  });
});

describe('set-role', () => {
  it('makes a moderator, ignoring the case of the address', async ({ server }) => {
    const user = await server.createUser({ email: 'khoa@quanh.test' });

    runCli(server, 'set-role', 'Khoa@Quanh.test', 'moderator');

    expect((await user.api.get('/me')).body.role).toBe('moderator');
  });

  it('exits with 1 for an unknown address', ({ server }) => {
    expect(runCli(server, 'set-role', 'nobody@quanh.test', 'moderator')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No account has email=nobody@quanh.test'),
    });
  });
});
