import type { Job } from '../../jobs/job.js';
import { expirePins, purgeConfirmationCoordinates, purgePins } from './pin-retention.service.js';

export const pinJobs: Job[] = [
  { name: 'expire_pins', schedule: '* * * * *', run: expirePins },
  { name: 'purge_pins', schedule: '10 * * * *', run: purgePins },
  {
    name: 'purge_confirmation_coordinates',
    schedule: '* * * * *',
    run: purgeConfirmationCoordinates,
  },
];
