import type { StoreDefinition } from './StoreRegistry';

/** Outlives the search sheet, which unmounts while a result's pin is open. */
export const searchStore: StoreDefinition<{ text: string }> = {
  name: 'search',
  scope: 'memory',
  create: () => ({ text: '' }),
};
