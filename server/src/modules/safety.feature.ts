import { blockRoutes } from './blocks/blocks.routes.js';
import type { Feature } from './feature.js';
import { moderationJobs } from './moderation/moderation.jobs.js';
import { moderationRoutes } from './moderation/moderation.routes.js';
import { reportRoutes } from './reports/reports.routes.js';

export const safetyFeature: Feature = {
  routes: [...reportRoutes, ...moderationRoutes, ...blockRoutes],
  jobs: moderationJobs,
};
