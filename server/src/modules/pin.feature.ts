import { commentRoutes } from './comments/comments.routes.js';
import { confirmationRoutes } from './confirmations/confirmations.routes.js';
import type { Feature } from './feature.js';
import { hazardRoutes } from './hazards/hazards.routes.js';
import { createPinPageRouter } from './pins/pin-page.routes.js';
import { pinViewRoutes } from './pins/pin-views.routes.js';
import { pinJobs } from './pins/pins.jobs.js';
import { pinRoutes } from './pins/pins.routes.js';
import { pulseRoutes } from './pulse/pulse.routes.js';

export const pinFeature: Feature = {
  routes: [
    // `/pins/hazards` must be matched before `/pins/{id}`.
    ...hazardRoutes,
    ...pinViewRoutes,
    ...pinRoutes,
    ...confirmationRoutes,
    ...commentRoutes,
    ...pulseRoutes,
  ],
  jobs: pinJobs,
  pageRouters: [createPinPageRouter],
};
