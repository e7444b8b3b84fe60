import { subHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { memories } from '../../src/db/schema/places.js';
import { refreshPlaceActivity } from '../../src/modules/places/places.service.js';
import { getSeedPlaceId } from './places.seed.js';
import { createSeedId } from './seed-id.js';
import type { SeedUsers } from './users.seed.js';

const MEMORIES: [placeName: string, authorName: string, ageHours: number, text: string][] = [
  [
    'Ben Thanh Market',
    'Ngọc Trâm',
    3,
    'Hồi nhỏ bà ngoại hay dắt mình vô cửa Bắc mua bông, xong ghé ăn ly chè sương sa hạt lựu.',
  ],
  [
    'Ben Thanh Market',
    'Emma',
    20,
    'Came for souvenirs, stayed for two bowls of bún riêu. Go before 9, while the aisles are still cool.',
  ],
  [
    'Ben Thanh Market',
    'Minh Anh',
    52,
    'Hẹn nhau dưới tháp đồng hồ, mỗi đứa đứng một cửa, đợi nhau gần cả tiếng.',
  ],
  [
    'Ben Thanh Market',
    'Chú Tư',
    300,
    'Tôi chạy xích lô ở cửa Nam từ năm 85. Chợ đổi nhiều, mà mùi mắm thì vẫn vậy.',
  ],
  [
    'Saigon Central Post Office',
    'Claire',
    6,
    'Posted a card to my grandmother in Lyon. The clerk chose a lotus stamp for her.',
  ],
  [
    'Saigon Central Post Office',
    'Cô Ba',
    70,
    'Ngày xưa muốn gọi điện ra nước ngoài là phải vô mấy buồng gỗ này xếp hàng.',
  ],
  [
    'Saigon Notre Dame Cathedral',
    'Hà My',
    28,
    'Ba mẹ mình chụp hình cưới ở đây năm 1994. Tuần rồi tới lượt tụi mình.',
  ],
  [
    'Tao Dan Park',
    'Long',
    9,
    'Sáu giờ sáng có lớp thái cực quyền dưới hàng cây dầu. Ai đứng coi lâu là được rủ vô tập.',
  ],
  [
    'Tao Dan Park',
    'Daniel',
    45,
    'Three retirees taught me đá cầu here. I lost every point and was invited back.',
  ],
  [
    'Jade Emperor Pagoda',
    'Yuki',
    14,
    'Around ten in the morning the sun falls through the incense smoke in the main hall.',
  ],
  [
    'Jade Emperor Pagoda',
    'Kim Chi',
    96,
    'Năm nào mùng 9 Tết cả nhà cũng đi chùa này, đông mà ai cũng nói khẽ.',
  ],
  [
    'Cafe Apartments',
    'Phương Vy',
    5,
    'Leo bộ lên lầu 5, ngồi ban công nhìn phố đi bộ lên đèn. Đáng từng bậc thang.',
  ],
  [
    'Cafe Apartments',
    'Oliver',
    33,
    'Take the lift up and the stairs down. Every floor smells of a different roast.',
  ],
  [
    'Bach Dang Wharf Park',
    'Gia Hân',
    22,
    'Chiều gió mát, mua bịch bánh tráng trộn rồi ngồi coi buýt sông cập bến.',
  ],
  ['Opera House', 'Trí', 60, 'Không có vé nên ngồi bậc thềm nghe dàn kèn tập. Vậy mà nhớ tới giờ.'],
  [
    'Cheo Leo',
    'Quốc Bảo',
    40,
    'Cà phê vợt pha bằng siêu đất. Ông nội mình uống ở đây, giờ tới mình.',
  ],
  [
    'Tan Dinh Market',
    'Bích Ngọc',
    75,
    'Xấp vải may chiếc áo dài đầu tiên của mình mua ở dãy sạp đối diện chợ.',
  ],
  [
    'Independence Palace',
    'Nam',
    110,
    'Dẫn con đi coi hầm chỉ huy, nó mê nhất mấy cái điện thoại quay số.',
  ],
  [
    'Mong Bridge',
    'Linh',
    18,
    'Tối cuối tuần có nhóm bạn ôm đàn ra hát, ai đi ngang cũng đứng lại một bài.',
  ],
  [
    'Le Van Tam Park',
    'Hoàng Phúc',
    84,
    'Chạy ba vòng công viên rồi qua bên kia đường ăn gỏi khô bò. Huề vốn.',
  ],
];

/** Run it after the pins are seeded, because it also refreshes the activity of places. */
export async function seedMemories(context: Context, users: SeedUsers): Promise<void> {
  const authors = [users.commuter, ...users.neighbors];
  const rows = MEMORIES.map(([placeName, authorName, ageHours, text]) => ({
    id: createSeedId(`memory:${placeName}:${authorName}`),
    placeId: getSeedPlaceId(placeName),
    authorId: authors.find((author) => author.displayName === authorName)?.id,
    text,
    createdAt: subHours(context.clock.now(), ageHours),
  }));
  await context.database
    .insert(memories)
    .values(rows)
    .onConflictDoUpdate({ target: memories.id, set: { createdAt: sql`excluded.created_at` } });
  await refreshPlaceActivity(context);
}
