import { subDays } from 'date-fns';
import type { Context } from '../../src/context.js';
import { communities, memberships, type CommunityRow } from '../../src/db/schema/communities.js';
import { createSeedId } from './seed-id.js';
import type { SeedUsers } from './users.seed.js';

type Sample = [
  key: string,
  kind: CommunityRow['kind'],
  name: string,
  memberCount: number,
  description: string,
];

const SAMPLES: Sample[] = [
  [
    'floods',
    'interest',
    'Canh ngập Sài Gòn',
    24,
    'Mưa xuống là báo nhau: đường nào ngập, sâu tới đâu, đi lối nào cho kịp giờ.',
  ],
  [
    'food',
    'interest',
    'Ăn vặt hẻm Sài Gòn',
    22,
    'Quán ngon trong hẻm, xe đẩy đầu ngõ. Ăn rồi mới ghim nha.',
  ],
  [
    'coffee',
    'interest',
    'Saigon Coffee Club',
    18,
    'Phin, cold brew and balconies in old apartment blocks. Pin the ones worth the stairs.',
  ],
  [
    'running',
    'interest',
    'Riverside Runners',
    14,
    'Early runs along the river and the canal. Every pace is welcome.',
  ],
  [
    'music',
    'interest',
    'Nhạc sống cuối tuần',
    12,
    'Acoustic, jazz, đờn ca tài tử: tối nay nghe nhạc ở đâu?',
  ],
  [
    'photo',
    'interest',
    'Saigon Photo Walks',
    11,
    'Slow walks with a camera through markets, alleys and golden hour.',
  ],
  [
    'pets',
    'interest',
    'Hội nuôi chó mèo',
    9,
    'Tìm bé đi lạc, rủ nhau dắt chó đi dạo, hỏi thăm phòng khám thú y.',
  ],
  [
    'language',
    'interest',
    'Language Exchange',
    8,
    'Half an hour of Vietnamese, half an hour of English, one iced tea.',
  ],
  [
    'ben-thanh',
    'neighborhood',
    'Hàng xóm Bến Thành',
    20,
    'Chuyện quanh chợ: cúp điện, sửa đường, quán mới mở, đồ cần cho tặng.',
  ],
  [
    'da-kao',
    'neighborhood',
    'Đa Kao – Tân Định',
    15,
    'Dành cho bà con sống và làm việc ở Đa Kao, Tân Định.',
  ],
  [
    'thao-dien',
    'neighborhood',
    'Thảo Điền Neighbours',
    10,
    'High tides, weekend markets and lost cats across the bridge.',
  ],
];

const COMMUTER_KEYS = ['floods', 'food', 'ben-thanh'];

/** Runs before the pin seed, which tags pins to these communities. */
export async function seedCommunities(
  { database, clock }: Context,
  users: SeedUsers,
): Promise<void> {
  const entries = SAMPLES.map(([key, kind, name, memberCount, description], index) => {
    const neighbors = [...users.neighbors.slice(index), ...users.neighbors.slice(0, index)];
    const members = [
      ...neighbors.slice(0, memberCount),
      ...(COMMUTER_KEYS.includes(key) ? [users.commuter] : []),
    ];
    const createdAt = subDays(clock.now(), 120 - index * 9);
    const community = {
      id: createSeedId(`community:${key}`),
      creatorId: members[0]?.id,
      kind,
      name,
      description,
      createdAt,
    };
    return { community, members };
  });
  await database
    .insert(communities)
    .values(entries.map((entry) => entry.community))
    .onConflictDoNothing();
  await database
    .insert(memberships)
    .values(
      entries.flatMap(({ community, members }) =>
        members.map((member) => ({
          communityId: community.id,
          userId: member.id,
          joinedAt: community.createdAt,
        })),
      ),
    )
    .onConflictDoNothing();
}
