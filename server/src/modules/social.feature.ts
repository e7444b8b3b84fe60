import { communityRoutes } from './communities/communities.routes.js';
import type { Feature } from './feature.js';
import { followRoutes } from './follows/follows.routes.js';
import { notificationJobs } from './notifications/notifications.jobs.js';
import { notificationRoutes } from './notifications/notifications.routes.js';

export const socialFeature: Feature = {
  routes: [...followRoutes, ...notificationRoutes, ...communityRoutes],
  jobs: notificationJobs,
};
