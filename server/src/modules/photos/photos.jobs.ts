import type { Job } from '../../jobs/job.js';
import { PURGE_PHOTOS_JOB, purgePhotos } from './photo-files.service.js';

export const photoJobs: Job[] = [
  { name: PURGE_PHOTOS_JOB, schedule: '41 * * * *', run: purgePhotos },
];
