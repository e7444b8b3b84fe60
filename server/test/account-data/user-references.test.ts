import { difference } from 'es-toolkit';
import { expect } from 'vitest';
import { EXPORT_SECTIONS } from '../../src/modules/account-data/export-sections.js';
import { formatColumnName, selectReferences } from '../support/foreign-keys.js';
import { it } from '../support/test-server.js';

const DELETED_COLUMNS = [
  'achievements.user_id',
  'apple_identities.user_id',
  'blocks.blocked_user_id',
  'blocks.user_id',
  'diagnostics.user_id',
  'explored_cells.user_id',
  'follows.user_id',
  'gone_votes.user_id',
  'memberships.user_id',
  'notification_settings.user_id',
  'notifications.user_id',
  'presences.user_id',
  'progress.user_id',
  'push_tokens.user_id',
  'sessions.user_id',
  'unlocks.user_id',
  'wallet_items.user_id',
  'xp_events.user_id',
];

const ANONYMIZED_COLUMNS = [
  'comments.author_id',
  'communities.creator_id',
  'confirmations.user_id',
  'memories.author_id',
  'moderation_actions.moderator_id',
  'photos.uploader_id',
  'pins.author_id',
  'places.creator_id',
  'reports.reporter_id',
  'rewards.creator_id',
  'wallet_items.offered_by_id',
  'worlds.creator_id',
];

it('deletes or anonymizes every column that refers to users', async ({ server }) => {
  const expectedActions = Object.fromEntries([
    ...DELETED_COLUMNS.map((name) => [name, 'cascade']),
    ...ANONYMIZED_COLUMNS.map((name) => [name, 'set null']),
  ]);

  expect(await selectReferences(server, 'users')).toEqual(expectedActions);
});

it('has no id column that could refer to a user without a foreign key', async ({ server }) => {
  const { rows } = await server.database.$client.query(
    `select attrelid::regclass || '.' || attname as name
     from pg_attribute join pg_class on pg_class.oid = attrelid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname <> 'id'
       and not exists (
         select from pg_constraint where contype = 'f' and conrelid = attrelid and attnum = any (conkey)
       )`,
  );

  expect(rows.map((row) => row.name).sort()).toEqual([
    'moderation_actions.target_id',
    'moderation_states.target_id',
    'reports.target_id',
    'wallet_items.ref_id',
  ]);
});

it('exports every column that refers to users, except in the rows of other users', async ({
  server,
}) => {
  const exportedNames = EXPORT_SECTIONS.map(({ column }) => formatColumnName(column));

  const references = await selectReferences(server, 'users');

  expect(difference(Object.keys(references), exportedNames)).toEqual([
    'blocks.blocked_user_id',
    'wallet_items.offered_by_id',
  ]);
});
