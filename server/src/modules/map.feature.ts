import type { Feature } from './feature.js';

export const mapFeature: Feature = { routes: [] };
