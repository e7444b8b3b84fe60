import type { Feature } from './feature.js';

export const discoveryFeature: Feature = { routes: [] };
