import type { TestProject } from 'vitest/node';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabases } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrate.js';

/** Migrates one template database, which each worker then copies. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const templateName = `quanh_test_${process.pid}_template`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(buildDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabases(templateName);
}
