import { z } from 'zod';
import type { Job } from '../../jobs/job.js';
import { purgeSessions } from '../sessions/sessions.service.js';
import { REVOKE_APPLE_TOKEN_JOB } from './apple.service.js';
import { purgeEmailCodes } from './email-codes.service.js';

const revocationSchema = z.object({ refreshToken: z.string() });

export const authJobs: Job[] = [
  { name: 'purge_sessions', schedule: '17 * * * *', run: purgeSessions },
  { name: 'purge_email_codes', schedule: '*/10 * * * *', run: purgeEmailCodes },
  {
    name: REVOKE_APPLE_TOKEN_JOB,
    run: ({ appleClient, clock }, payload) =>
      appleClient.revokeToken(revocationSchema.parse(payload).refreshToken, clock.now()),
  },
];
