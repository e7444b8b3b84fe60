import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { diagnostics } from '../../src/db/schema/diagnostics.js';
import { countStatuses } from '../support/account-helpers.js';
import { it } from '../support/test-server.js';

const REPORT = {
  errorName: 'TypeError',
  screenName: 'DropPin',
  frames: [{ functionName: 'submitPin', line: 1, column: 52_310 }],
  appVersion: '1.0.0',
  platform: 'ios',
};

describe('POST /diagnostics', () => {
  it('stores the report without a message or a position', async ({ server }) => {
    await server.guest.post('/diagnostics').send({ ...REPORT, message: 'Lê Lợi', lat: 10.77 });

    const [diagnostic] = await server.database.select().from(diagnostics);

    expect(diagnostic.report).toEqual(REPORT);
  });

  it('refuses free text in an identifier', async ({ server }) => {
    const { body } = await server.guest
      .post('/diagnostics')
      .send({ ...REPORT, errorName: 'at 10.77, 106.69' });

    expect(body).toMatchObject({ status: 400, fields: ['errorName'] });
  });

  it('accepts 30 reports an hour from one user', async ({ server }) => {
    const user = await server.createUser();

    const responses = await Promise.all(
      range(31).map(() => user.api.post('/diagnostics').send(REPORT)),
    );

    expect(countStatuses(responses)).toEqual({ 204: 30, 429: 1 });
  });
});
