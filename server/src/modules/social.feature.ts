import type { Feature } from './feature.js';

export const socialFeature: Feature = { routes: [] };
