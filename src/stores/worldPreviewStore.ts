import type { StoreDefinition } from './StoreRegistry';

/** The progress of the open preview. The server never sees it. */
export const worldPreviewStore: StoreDefinition<{ unlockedCount: number }> = {
  name: 'worldPreview',
  scope: 'memory',
  create: () => ({ unlockedCount: 0 }),
};
