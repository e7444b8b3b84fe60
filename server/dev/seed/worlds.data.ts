import type { CheckpointInput, Puzzle } from '../../src/modules/checkpoints/checkpoints.schemas.js';
import type { RewardInput } from '../../src/modules/rewards/rewards.schemas.js';
import type { Locale } from '../../src/utils/locales.js';
import { hashSecret } from '../../src/utils/secrets.js';

/** The shops are fictional. `validDays` counts from now, and is negative for an ended offer. */
export type SeedReward = Omit<RewardInput, 'validUntil'> & { validDays: number };

export interface SeedWorld {
  title: string;
  description: string;
  epilogue: string;
  locale: Locale;
  isPublished: boolean;
  playerCount: number;
  checkpoints: (Pick<CheckpointInput, 'title' | 'lat' | 'lng' | 'story' | 'hint'> & {
    puzzle: Puzzle;
    reward?: SeedReward;
  })[];
}

/** By checkpoint order. */
export const FEATURED_REWARDS: Record<Locale, Record<number, SeedReward>> = {
  en: {
    4: { shopName: 'Giấy & Mực', offer: 'A postcard and its stamp', quantity: 20, validDays: 80 },
    6: {
      shopName: 'Cà Phê Hẻm Nhỏ',
      offer: 'Two coffees for the price of one',
      quantity: 12,
      validDays: 80,
    },
  },
  vi: {
    4: { shopName: 'Giấy & Mực', offer: 'Tặng một bưu thiếp kèm tem', quantity: 30, validDays: 80 },
    6: {
      shopName: 'Cà Phê Hẻm Nhỏ',
      offer: 'Mua một ly cà phê, tặng một ly',
      quantity: 20,
      validDays: 80,
    },
  },
};

export const COFFEE_WORLD: SeedWorld = {
  title: 'Three Cups Before Noon',
  description:
    'Saigon drinks its coffee on pavements, up stairwells and behind other people’s washing. Three stops, one slow morning, and the last cup is on the house.',
  epilogue: 'The ice has melted and nobody has asked you to leave. You are doing it right.',
  locale: 'en',
  isPublished: true,
  playerCount: 17,
  checkpoints: [
    {
      title: 'Nine floors of cafés',
      lat: 10.77411,
      lng: 106.70422,
      story:
        'Families lived behind these balconies for fifty years. Then one of them bought an espresso machine.',
      hint: 'It is the number in the building’s address.',
      puzzle: {
        type: 'text',
        prompt: 'What is the house number of the Café Apartments?',
        answerHashes: [hashSecret('42')],
      },
    },
    {
      title: 'The slow drip',
      lat: 10.77597,
      lng: 106.70255,
      story:
        'A tin filter takes five minutes to fill a glass. Regulars say that this is the point of it.',
      puzzle: {
        type: 'choice',
        prompt: 'What is the tin filter called?',
        options: ['Phin', 'Phở', 'Phà'],
        correctIndex: 0,
      },
    },
    {
      title: 'A stool by the river',
      lat: 10.77252,
      lng: 106.70664,
      story:
        'The best table in town is a plastic stool facing the water. Sit until a boat goes by.',
      puzzle: { type: 'photo', prompt: 'Photograph a boat on the river.' },
      reward: {
        shopName: 'Cà Phê Hẻm Nhỏ',
        offer: 'One free cà phê sữa đá',
        quantity: 40,
        validDays: 80,
      },
    },
  ],
};

export const SNACK_WORLD: SeedWorld = {
  title: 'Ăn vặt một vòng Tân Định',
  description:
    'Từ nhà thờ màu hồng qua chợ vải rồi ra công viên. Đi lúc bụng đói, mang theo tiền lẻ.',
  epilogue: 'No rồi thì ngồi ghế đá nghỉ chút. Lần sau nhớ rủ thêm bạn, gọi được nhiều món hơn.',
  locale: 'vi',
  isPublished: true,
  playerCount: 22,
  checkpoints: [
    {
      title: 'Tháp chuông đầu phố',
      lat: 10.78833,
      lng: 106.69064,
      story: 'Dân Tân Định hẹn nhau không cần số nhà. Cứ nói “trước nhà thờ” là ai cũng biết.',
      puzzle: {
        type: 'choice',
        prompt: 'Nhà thờ Tân Định sơn màu gì?',
        options: ['Vàng', 'Hồng', 'Trắng'],
        correctIndex: 1,
      },
    },
    {
      title: 'Sau những sạp vải',
      lat: 10.7899,
      lng: 106.69005,
      story: 'Người ta tới đây mua vải may áo dài, rồi ăn chè tới mức phải đo lại.',
      hint: 'Tên chợ ghi ngay trên cổng chính.',
      puzzle: {
        type: 'text',
        prompt: 'Chợ này tên gì?',
        answerHashes: ['tandinh', 'chotandinh'].map(hashSecret),
      },
      reward: {
        shopName: 'Tiệm Cô Ba',
        offer: 'Giảm 20% mọi loại bánh mì',
        quantity: 50,
        validDays: 45,
      },
    },
    {
      title: 'Ghế đá công viên',
      lat: 10.78822,
      lng: 106.69378,
      story: 'Mua dĩa gỏi khô bò bên kia đường, mang qua đây ngồi dưới gốc cây mới đúng điệu.',
      puzzle: { type: 'photo', prompt: 'Chụp chỗ ngồi ưng ý nhất của bạn.' },
    },
  ],
};

export const BRIDGE_WORLD: SeedWorld = {
  title: 'Iron, Tile and Incense',
  description:
    'A short walk from a merchant’s mansion to the oldest iron bridge on the canal, best an hour before sunset.',
  epilogue: 'Stay on the bridge until the lights come on. The merchants did.',
  locale: 'en',
  isPublished: true,
  playerCount: 8,
  checkpoints: [
    {
      title: 'The merchant’s mansion',
      lat: 10.76987,
      lng: 106.69922,
      story:
        'People said that the family who built this house owned half the city. Today its rooms belong to painters.',
      puzzle: {
        type: 'choice',
        prompt: 'What does the mansion hold now?',
        options: ['A bank', 'A hotel', 'A museum'],
        correctIndex: 2,
      },
    },
    {
      title: 'The green bridge',
      lat: 10.76812,
      lng: 106.70367,
      story:
        'Rice barges once queued under this arch. Now it carries only walkers and wedding photographers.',
      puzzle: { type: 'photo', prompt: 'Photograph the canal from the middle of the bridge.' },
      reward: { shopName: 'Giấy & Mực', offer: 'A postcard set', quantity: 15, validDays: -5 },
    },
  ],
};

export const DRAFT_WORLD: SeedWorld = {
  title: 'Chợ hoa lúc nửa đêm',
  description: 'Khi cả thành phố đi ngủ, xe hoa từ Đà Lạt mới vừa về tới.',
  epilogue: '',
  locale: 'vi',
  isPublished: false,
  playerCount: 0,
  checkpoints: [
    {
      title: 'Chuyến xe Đà Lạt',
      lat: 10.76571,
      lng: 106.67729,
      story: 'Hai giờ sáng, con hẻm thơm lừng. Những thùng hoa còn lạnh hơi sương cao nguyên.',
      puzzle: { type: 'photo', prompt: 'Chụp bó hoa bạn muốn mang về nhất.' },
    },
  ],
};
