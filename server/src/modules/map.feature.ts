import { activityJobs } from './activity/activity.jobs.js';
import { activityRoutes } from './activity/activity.routes.js';
import { eventRoutes } from './events/events.routes.js';
import type { Feature } from './feature.js';
import { heatmapRoutes } from './heatmap/heatmap.routes.js';
import { tileRoutes } from './tiles/tiles.routes.js';

export const mapFeature: Feature = {
  routes: [...tileRoutes, ...eventRoutes, ...heatmapRoutes, ...activityRoutes],
  jobs: activityJobs,
};
