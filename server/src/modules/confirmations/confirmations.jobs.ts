import { subHours } from 'date-fns';
import type { Job } from '../../jobs/job.js';
import { clearConfirmationCoordinates } from './confirmations.repository.js';

const COORDINATE_RETENTION_HOURS = 1;

export const purgeConfirmationCoordinatesJob: Job = {
  name: 'purge_confirmation_coordinates',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    clearConfirmationCoordinates(database, subHours(clock.now(), COORDINATE_RETENTION_HOURS)),
};
