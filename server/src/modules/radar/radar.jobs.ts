import type { Job } from '../../jobs/job.js';
import { purgePresences } from './radar.service.js';

export const radarJobs: Job[] = [
  { name: 'purge_presences', schedule: '* * * * *', run: purgePresences },
];
