import type { Job } from '../../jobs/job.js';
import { purgeRateLimits } from './rate-limits.service.js';

export const rateLimitJobs: Job[] = [
  { name: 'purge_rate_limits', schedule: '*/10 * * * *', run: purgeRateLimits },
];
