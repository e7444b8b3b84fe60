import { z } from 'zod';
import type { Job } from '../../jobs/job.js';
import { checkCompletions, COMPLETION_CHECK_JOB } from './completion.service.js';

const payloadSchema = z.object({ worldId: z.uuid() });

export const progressJobs: Job[] = [
  {
    name: COMPLETION_CHECK_JOB,
    run: (context, payload) => checkCompletions(context, payloadSchema.parse(payload).worldId),
  },
];
