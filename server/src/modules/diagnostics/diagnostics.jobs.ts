import type { Job } from '../../jobs/job.js';
import { purgeDiagnostics } from './diagnostics.service.js';

export const diagnosticJobs: Job[] = [
  { name: 'purge_diagnostics', schedule: '23 * * * *', run: purgeDiagnostics },
];
