import type { Context } from '../../src/context.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { findUserByEmail, insertUser } from '../../src/modules/users/users.repository.js';

/** The accounts that the preview's control panel signs in as. */
export const TEST_LOGINS = {
  commuter: { email: 'minh.anh@quanh.test', displayName: 'Minh Anh', xp: 674 },
  visitor: { email: 'sam@quanh.test', displayName: 'Sam', xp: 0 },
  creator: { email: 'thao@quanh.test', displayName: 'Thảo', xp: 1380 },
  moderator: { email: 'khoa@quanh.test', displayName: 'Khoa', xp: 240, role: 'moderator' },
} as const;

const NEIGHBOR_NAMES = [
  'Huy',
  'Ngọc Trâm',
  'Quốc Bảo',
  'Cô Ba',
  'Linh',
  'Tuấn',
  'Emma',
  'Chú Tư',
  'Phương Vy',
  'Đức',
  'Hà My',
  'Daniel',
  'Gia Hân',
  'Long',
  'Yuki',
  'Thanh Tâm',
  'Bích Ngọc',
  'Nam',
  'Claire',
  'Hoàng Phúc',
  'Mai',
  'Trí',
  'Kim Chi',
  'Oliver',
];

export type SeedUsers = Record<keyof typeof TEST_LOGINS, UserRow> & { neighbors: UserRow[] };

type UserFields = Pick<UserRow, 'email' | 'displayName'> & Partial<UserRow>;

export async function findOrCreateUser(
  { database, clock }: Context,
  fields: UserFields,
): Promise<UserRow> {
  const now = clock.now();
  return (
    (await findUserByEmail(database, fields.email)) ??
    insertUser(database, { locale: 'en', createdAt: now, visibilityChosenAt: now, ...fields })
  );
}

export async function seedUsers(context: Context): Promise<SeedUsers> {
  const neighbors = await Promise.all(
    NEIGHBOR_NAMES.map((displayName, index) =>
      findOrCreateUser(context, {
        email: `neighbor${index}@quanh.test`,
        displayName,
        xp: 30 + ((index * 137) % 1500),
        locale: 'vi',
      }),
    ),
  );
  return {
    commuter: await findOrCreateUser(context, TEST_LOGINS.commuter),
    visitor: await findOrCreateUser(context, TEST_LOGINS.visitor),
    creator: await findOrCreateUser(context, TEST_LOGINS.creator),
    moderator: await findOrCreateUser(context, TEST_LOGINS.moderator),
    neighbors,
  };
}
