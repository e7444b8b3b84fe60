import { milliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { emailCodes } from '../../src/db/schema/auth.js';
import { diagnostics } from '../../src/db/schema/diagnostics.js';
import { rateLimits } from '../../src/db/schema/rate-limits.js';
import { sessions } from '../../src/db/schema/users.js';
import { JOBS } from '../../src/modules/index.js';
import { requestCode } from '../support/account-helpers.js';
import { it, START_TIME } from '../support/test-server.js';

const PURGES = [
  {
    name: 'purge_sessions',
    table: sessions,
    lifetime: { days: 180 },
    insertRow: (server) => server.createUser(),
  },
  { name: 'purge_email_codes', table: emailCodes, lifetime: { hours: 1 }, insertRow: requestCode },
  {
    name: 'purge_diagnostics',
    table: diagnostics,
    lifetime: { days: 30 },
    insertRow: ({ database }) =>
      database.insert(diagnostics).values({ report: {}, createdAt: START_TIME }),
  },
  {
    name: 'purge_rate_limits',
    table: rateLimits,
    lifetime: { minutes: 1 },
    insertRow: ({ database }) =>
      database.insert(rateLimits).values({ key: 'key', expire: START_TIME.getTime() + 60_000 }),
  },
];

describe.for(PURGES)('$name', ({ name, table, lifetime, insertRow }) => {
  const job = JOBS.find((candidate) => candidate.name === name);

  it('keeps a row at half of its lifetime', async ({ server }) => {
    await insertRow(server);
    server.clock.advance(milliseconds(lifetime) / 2);

    await job.run(server.context, {});

    expect(await server.database.$count(table)).toBe(1);
  });

  it('deletes a row at the end of its lifetime', async ({ server }) => {
    await insertRow(server);
    server.clock.advance(milliseconds(lifetime));

    await job.run(server.context, {});

    expect(await server.database.$count(table)).toBe(0);
  });
});
