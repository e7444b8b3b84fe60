import type { Logger } from 'pino';
import type { AppleClient } from './adapters/apple-client.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { PhotoStore } from './adapters/photo-store.js';
import type { PushSender } from './adapters/push-sender.js';
import type { Database } from './db/database.js';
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
export type Context = Dependencies;
