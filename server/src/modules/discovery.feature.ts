import { explorationRoutes } from './exploration/exploration.routes.js';
import type { Feature } from './feature.js';
import { memoryRoutes } from './memories/memories.routes.js';
import { placeJobs } from './places/places.jobs.js';
import { placeRoutes } from './places/places.routes.js';
import { radarJobs } from './radar/radar.jobs.js';
import { radarRoutes } from './radar/radar.routes.js';
import { searchRoutes } from './search/search.routes.js';
import { surpriseRoutes } from './surprise/surprise.routes.js';

export const discoveryFeature: Feature = {
  routes: [
    ...placeRoutes,
    ...memoryRoutes,
    ...searchRoutes,
    ...surpriseRoutes,
    ...radarRoutes,
    ...explorationRoutes,
  ],
  jobs: [...placeJobs, ...radarJobs],
};
