import { accountFeature } from './account.feature.js';
import { configRoutes } from './config/config.routes.js';
import { discoveryFeature } from './discovery.feature.js';
import { mapFeature } from './map.feature.js';
import { pinFeature } from './pin.feature.js';
import { safetyFeature } from './safety.feature.js';
import { socialFeature } from './social.feature.js';
import { worldFeature } from './world.feature.js';

// Express tries routes in order, so the map's, which take most requests, come first.
const FEATURES = [
  mapFeature,
  pinFeature,
  accountFeature,
  discoveryFeature,
  worldFeature,
  socialFeature,
  safetyFeature,
];

export const ROUTES = [...FEATURES.flatMap((feature) => feature.routes), ...configRoutes];
export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
export const PAGE_ROUTERS = FEATURES.flatMap((feature) => feature.pageRouters ?? []);
