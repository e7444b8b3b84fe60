import { checkpointRoutes } from './checkpoints/checkpoints.routes.js';
import type { Feature } from './feature.js';
import { progressJobs } from './progress/progress.jobs.js';
import { progressRoutes } from './progress/progress.routes.js';
import { shopLinkRoutes } from './shops/shop-links.routes.js';
import { createShopPageRouter } from './shops/shop-page.routes.js';
import { walletRoutes } from './wallet/wallet.routes.js';
import { worldEditorRoutes } from './worlds/world-editor.routes.js';
import { createWorldPageRouter } from './worlds/world-page.routes.js';
import { worldRoutes } from './worlds/worlds.routes.js';

export const worldFeature: Feature = {
  routes: [
    ...worldRoutes,
    ...worldEditorRoutes,
    ...checkpointRoutes,
    ...progressRoutes,
    ...walletRoutes,
    ...shopLinkRoutes,
  ],
  jobs: progressJobs,
  pageRouters: [createWorldPageRouter, createShopPageRouter],
};
