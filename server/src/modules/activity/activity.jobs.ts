import type { Job } from '../../jobs/job.js';
import { refreshDailyPinCounts } from './activity.service.js';

export const activityJobs: Job[] = [
  { name: 'refresh_daily_pin_counts', schedule: '5 * * * *', run: refreshDailyPinCounts },
];
