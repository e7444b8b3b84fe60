import { createAppLinkRouter } from '../pages/app-links.js';
import { accountDataRoutes } from './account-data/account-data.routes.js';
import { createDeletionRouter } from './account-data/deletion.page.js';
import { authJobs } from './auth/auth.jobs.js';
import { authRoutes } from './auth/auth.routes.js';
import { createSignInRouter } from './auth/sign-in.page.js';
import { diagnosticJobs } from './diagnostics/diagnostics.jobs.js';
import { diagnosticRoutes } from './diagnostics/diagnostics.routes.js';
import type { Feature } from './feature.js';
import { createLegalRouter } from './legal/legal.page.js';
import { legalRoutes } from './legal/legal.routes.js';
import { photoJobs } from './photos/photos.jobs.js';
import { photoRoutes } from './photos/photos.routes.js';
import { rateLimitJobs } from './rate-limits/rate-limits.jobs.js';
import { userRoutes } from './users/users.routes.js';

export const accountFeature: Feature = {
  routes: [
    ...photoRoutes,
    ...authRoutes,
    ...userRoutes,
    ...accountDataRoutes,
    ...legalRoutes,
    ...diagnosticRoutes,
  ],
  jobs: [...authJobs, ...photoJobs, ...diagnosticJobs, ...rateLimitJobs],
  pageRouters: [createSignInRouter, createDeletionRouter, createLegalRouter, createAppLinkRouter],
};
