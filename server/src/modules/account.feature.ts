import type { Feature } from './feature.js';
import { userRoutes } from './users/users.routes.js';

export const accountFeature: Feature = { routes: userRoutes };
