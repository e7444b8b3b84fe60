import { hashSecret } from '../../src/utils/secrets.js';

/** Derives a stable UUID from `key`, so that seeding again updates rows instead of adding them. */
export function createSeedId(key: string): string {
  return hashSecret(key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
