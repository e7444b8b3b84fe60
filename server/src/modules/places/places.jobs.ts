import type { Job } from '../../jobs/job.js';
import { refreshPlaceActivity } from './places.service.js';

// A refresh reads the pins and confirmations of seven days, and their ranking changes slowly.
export const placeJobs: Job[] = [
  { name: 'refresh_place_activity', schedule: '*/10 * * * *', run: refreshPlaceActivity },
];
