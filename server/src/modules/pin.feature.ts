import type { Feature } from './feature.js';
import { pinRoutes } from './pins/pins.routes.js';

export const pinFeature: Feature = { routes: pinRoutes };
