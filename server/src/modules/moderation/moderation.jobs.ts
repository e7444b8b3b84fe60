import type { Job } from '../../jobs/job.js';
import { purgeOrphanedReports } from './queue.service.js';

export const moderationJobs: Job[] = [
  { name: 'purge_orphaned_reports', schedule: '40 20 * * *', run: purgeOrphanedReports },
];
