import type { PlaceSummary } from '../services/api/generated';
import type { StoreDefinition } from './StoreRegistry';

/** The place on the open Surprise Me card, for the map to highlight. */
export const surpriseStore: StoreDefinition<{ suggestedPlace: PlaceSummary | null }> = {
  name: 'surprise',
  scope: 'memory',
  create: () => ({ suggestedPlace: null }),
};
