import type { Context } from '../../src/context.js';
import { places } from '../../src/db/schema/places.js';
import type { PlaceType } from '../../src/modules/places/places.rules.js';
import { createSeedId } from './seed-id.js';

const LANDMARKS: [name: string, nameVi: string, type: PlaceType, lat: number, lng: number][] = [
  ['Jade Emperor Pagoda', 'Chùa Phước Hải', 'temple', 10.79153, 106.69769],
  ['Vinh Nghiem Pagoda', 'Chùa Vĩnh Nghiêm', 'temple', 10.79034, 106.68227],
  ['Xa Loi Pagoda', 'Chùa Phật Học Xá Lợi', 'temple', 10.77808, 106.68648],
  ['Sri Mariamman Temple', 'Đền Sri Mariamman', 'temple', 10.77229, 106.69556],
  ['Sri Thenday Yutthapani Temple', 'Đền Sri Thenday Yutthapani', 'temple', 10.7736, 106.70162],
  ['Subramaniam Swamy Temple', 'Đền Subramaniam Swamy', 'temple', 10.77425, 106.69995],
  ['Hùng Kings Temple', 'Đền thờ Vua Hùng', 'temple', 10.78724, 106.70571],
  ['Phung Son Pagoda', 'Chùa Phụng Sơn', 'temple', 10.76645, 106.69839],
  ['Quang Trieu Assembly Hall', 'Hội quán Quảng Triệu', 'temple', 10.76521, 106.69897],
  ['Nhon Hoa Communal House', 'Đình Nhơn Hòa', 'temple', 10.76431, 106.69667],
  ['Nam Chon Communal House', 'Đình Nam Chơn', 'temple', 10.79217, 106.69494],
  ['Le Van Duyet Temple', 'Đền thờ Tả quân Lê Văn Duyệt', 'temple', 10.80204, 106.69699],
  ['Ben Thanh Market', 'Chợ Bến Thành', 'market', 10.77257, 106.69801],
  ['Tan Dinh Market', 'Chợ Tân Định', 'market', 10.7899, 106.69005],
  ['Da Kao Market', 'Chợ Đa Kao', 'market', 10.79245, 106.69659],
  ['Thai Binh Market', 'Chợ Thái Bình', 'market', 10.76676, 106.68887],
  ['Old Market', 'Chợ cũ Tôn Thất Đạm', 'market', 10.77148, 106.70312],
  ['Dan Sinh Market', 'Chợ Dân Sinh', 'market', 10.76655, 106.69799],
  ['Xom Chieu Market', 'Chợ Xóm Chiếu', 'market', 10.76353, 106.7061],
  ['Thi Nghe Market', 'Chợ Thị Nghè', 'market', 10.79204, 106.70755],
  ['Ho Thi Ky Flower Market', 'Chợ hoa Hồ Thị Kỷ', 'market', 10.76571, 106.67729],
  ['Ba Chieu Market', 'Chợ Bà Chiểu', 'market', 10.80168, 106.69882],
  ['Binh Tay Market', 'Chợ Bình Tây', 'market', 10.7493, 106.65073],
  ['The Workshop Coffee', 'The Workshop Coffee', 'cafe', 10.77341, 106.70554],
  ['Cong Cafe', 'Cộng Cà Phê', 'cafe', 10.77817, 106.70103],
  ['Cheo Leo', 'Quán Cà Phê Cheo Leo', 'cafe', 10.76691, 106.6798],
  ['Katinat Dong Khoi', 'Katinat - Đồng Khởi', 'cafe', 10.77468, 106.70437],
  ['Little HaNoi Egg Coffee', 'Little HaNoi Egg Coffee', 'cafe', 10.7686, 106.69009],
  ['Okkio', 'Okkio', 'cafe', 10.77577, 106.70323],
  ['Highlands Coffee', 'Highlands Coffee', 'cafe', 10.77775, 106.69912],
  ['Cheese Coffee Dinh Tien Hoang', 'Cheese Coffee - Đinh Tiên Hoàng', 'cafe', 10.78583, 106.70216],
  ['Grandma Lu', 'Grandma Lu', 'cafe', 10.76709, 106.68964],
  ['Tao Dan Park', 'Công viên Tao Đàn', 'park', 10.77465, 106.69289],
  ['Saigon Zoo and Botanical Gardens', 'Thảo Cầm Viên Sài Gòn', 'park', 10.78789, 106.70654],
  ['Le Van Tam Park', 'Công viên Lê Văn Tám', 'park', 10.78822, 106.69378],
  ['September 23 Park', 'Công viên 23 tháng 9', 'park', 10.7695, 106.69394],
  ['April 30 Park', 'Công viên 30/4', 'park', 10.77892, 106.69659],
  ['Bach Dang Wharf Park', 'Công viên Bến Bạch Đằng', 'park', 10.77252, 106.70664],
  ['Chi Lang Park', 'Công viên Chi Lăng', 'park', 10.77778, 106.70156],
  ['Bach Tung Diep Park', 'Công viên Bách Tùng Diệp', 'park', 10.77646, 106.69919],
  ['Lam Son Park', 'Công viên Lam Sơn', 'park', 10.77597, 106.70255],
  ['Saigon Riverside Park', 'Công viên bờ sông Sài Gòn', 'park', 10.77274, 106.70966],
  ['Independence Palace', 'Dinh Độc Lập', 'other', 10.777, 106.69537],
  ['Saigon Notre Dame Cathedral', 'Nhà thờ Đức Bà Sài Gòn', 'other', 10.77979, 106.69903],
  ['Saigon Central Post Office', 'Bưu điện Trung tâm Sài Gòn', 'other', 10.78, 106.70004],
  ['Opera House', 'Nhà hát Thành phố', 'other', 10.7767, 106.70321],
  [
    'Ho Chi Minh City Hall',
    'Trụ sở Ủy ban nhân dân Thành phố Hồ Chí Minh',
    'other',
    10.7766,
    106.70096,
  ],
  ['War Remnants Museum', 'Bảo tàng Chứng tích Chiến tranh', 'other', 10.77941, 106.69221],
  ['Museum of Fine Arts', 'Bảo tàng Mỹ thuật Thành phố Hồ Chí Minh', 'other', 10.76987, 106.69922],
  [
    'History Museum of Ho Chi Minh City',
    'Bảo tàng Lịch sử Thành phố Hồ Chí Minh',
    'other',
    10.78798,
    106.70491,
  ],
  ['Ho Chi Minh Museum', 'Bảo tàng Hồ Chí Minh', 'other', 10.76827, 106.7068],
  ['Tan Dinh Church', 'Nhà thờ Tân Định', 'other', 10.78833, 106.69064],
  ['Cafe Apartments', 'Chung cư 42 Nguyễn Huệ', 'other', 10.77411, 106.70422],
  ['Mong Bridge', 'Cầu Mống', 'other', 10.76812, 106.70367],
];

export function getSeedPlaceId(name: string): string {
  return createSeedId(`place:${name}`);
}

export async function seedPlaces({ database, clock }: Context): Promise<void> {
  const rows = LANDMARKS.map(([name, nameVi, type, lat, lng]) => ({
    id: getSeedPlaceId(name),
    name,
    nameVi: nameVi === name ? null : nameVi,
    type,
    lat,
    lng,
    source: 'import' as const,
    createdAt: clock.now(),
  }));
  await database.insert(places).values(rows).onConflictDoNothing();
}
