import type { NotificationEvent } from '../services/api/generated';
import type { StoreDefinition } from './StoreRegistry';

/** The latest notification from the event stream. Subscribe to the store to see each one. */
export const notificationEventStore: StoreDefinition<{ event: NotificationEvent | null }> = {
  name: 'notificationEvent',
  scope: 'memory',
  create: () => ({ event: null }),
};
