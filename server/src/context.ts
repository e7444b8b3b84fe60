import type { Logger } from 'pino';
import type { AppleClient } from './adapters/apple-client.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { PhotoStore } from './adapters/photo-store.js';
import type { PushSender } from './adapters/push-sender.js';
import type { Database } from './db/database.js';
import { EventHub } from './modules/events/event-hub.js';
import { createMapCaches, type MapCaches } from './modules/tiles/map-caches.js';
import type { Settings } from './settings.js';

/** What an entry point hands to `startServer`. */
export interface Dependencies {
  settings: Settings;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  appleClient: AppleClient;
  photoStore: PhotoStore;
  logger: Logger;
}

/** What routes, jobs and services receive. */
export interface Context extends Dependencies {
  eventHub: EventHub;
  mapCaches: MapCaches;
}

/** Adds the state that each instance keeps in memory. */
export function createContext(dependencies: Dependencies): Context {
  const eventHub = new EventHub();
  const mapCaches = createMapCaches((tile) => eventHub.publishEvent(tile, { type: 'tile', tile }));
  return { ...dependencies, eventHub, mapCaches };
}
