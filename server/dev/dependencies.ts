import { createAppleClient } from '../src/adapters/apple-client.js';
import type { Clock } from '../src/adapters/clock.js';
import { createLogger } from '../src/adapters/logger.js';
import { createDirectoryPhotoStore } from '../src/adapters/photo-store.js';
import { createEventStreamPushSender } from '../src/adapters/push-sender.js';
import type { Dependencies } from '../src/context.js';
import { createDatabase } from '../src/db/database.js';
import { parseSettings, settingsSchema } from '../src/settings.js';
import { AdjustableClock } from './fakes/adjustable-clock.js';
import { FAKE_APPLE_ENVIRONMENT, FakeAppleServer } from './fakes/fake-apple-server.js';
import { InMemoryMailer } from './fakes/in-memory-mailer.js';
import { RecordingPushSender } from './fakes/recording-push-sender.js';

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  mailer: InMemoryMailer;
  pushSender: RecordingPushSender;
  appleServer: FakeAppleServer;
}

const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Quanh <hello@quanh.test>',
};

/** The stand-ins that the dev entry and the tests share. */
export function createDevDependencies(
  environment: NodeJS.ProcessEnv,
  baseClock: Clock,
): DevDependencies {
  const settings = parseSettings(settingsSchema, {
    ...DEFAULT_ENVIRONMENT,
    ...environment,
    ...FAKE_APPLE_ENVIRONMENT,
  });
  const logger = createLogger(settings.LOG_LEVEL);
  const database = createDatabase(settings.DATABASE_URL, logger);
  const clock = new AdjustableClock(baseClock);
  const appleServer = new FakeAppleServer(settings.APP_ID, clock);
  return {
    settings,
    logger,
    database,
    clock,
    mailer: new InMemoryMailer(),
    pushSender: new RecordingPushSender(createEventStreamPushSender(database)),
    appleServer,
    appleClient: createAppleClient(settings, appleServer.fetch),
    photoStore: createDirectoryPhotoStore(settings.PHOTO_DIRECTORY),
  };
}
