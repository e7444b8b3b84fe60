import { createAppleClient } from './adapters/apple-client.js';
import { systemClock } from './adapters/clock.js';
import { createLogger } from './adapters/logger.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createDirectoryPhotoStore } from './adapters/photo-store.js';
import { createEventStreamPushSender } from './adapters/push-sender.js';
import { createDatabase } from './db/database.js';
import { startWorker } from './jobs/worker.js';
import { startServer } from './server.js';
import { parseSettings, settingsSchema } from './settings.js';

const settings = parseSettings(settingsSchema, process.env);
const logger = createLogger(settings.LOG_LEVEL);
const database = createDatabase(settings.DATABASE_URL, logger);

const server = await startServer({
  settings,
  logger,
  database,
  clock: systemClock,
  mailer: createSmtpMailer(settings),
  pushSender: createEventStreamPushSender(database),
  appleClient: createAppleClient(settings),
  photoStore: createDirectoryPhotoStore(settings.PHOTO_DIRECTORY),
});
const worker = await startWorker(server.context);
logger.info({ port: server.port }, 'Server is listening');

async function shutDown(): Promise<void> {
  await Promise.all([server.stop(), worker.stop()]);
  await database.$client.end();
}

process.once('SIGTERM', () => void shutDown());
process.once('SIGINT', () => void shutDown());
