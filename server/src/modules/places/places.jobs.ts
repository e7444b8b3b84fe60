import type { Job } from '../../jobs/job.js';
import { refreshPlaceActivity } from './places.service.js';

export const placeJobs: Job[] = [
  { name: 'refresh_place_activity', schedule: '* * * * *', run: refreshPlaceActivity },
];
