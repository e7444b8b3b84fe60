import type { Feature } from './feature.js';

export const worldFeature: Feature = { routes: [] };
