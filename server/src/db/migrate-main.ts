import { databaseSettingsSchema, parseSettings } from '../settings.js';
import { migrateDatabase } from './migrate.js';

await migrateDatabase(parseSettings(databaseSettingsSchema, process.env).DATABASE_URL);
console.log('The database is up to date.');
