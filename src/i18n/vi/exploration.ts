import type * as en from '../en/exploration';

export const exploration: typeof en.exploration = {
  title: 'Thế giới của tôi',
  xpSummary: '{{xp}} XP · còn {{remainingXp}} để lên cấp {{nextLevel}}',
  explored: 'đã khám phá',
  pins_one: 'ghim',
  pins_other: 'ghim',
  worlds_one: 'hành trình',
  worlds_other: 'hành trình',
  achievementsTitle: 'Thành tích',
  progress: '{{progress}}/{{target}}',
  earnedOn: 'Đạt được ngày {{date}}',
  privacy: 'Chỉ mình bạn thấy bản đồ này. Quanh chỉ lưu ngày bạn đến mỗi ô, không lưu giờ.',
  guest: {
    title: 'Vén màn sương thành phố',
    message: 'Đăng nhập để lưu những phố đã qua lên bản đồ của riêng bạn.',
  },
  notices: {
    empty: {
      title: 'Thành phố còn chìm trong sương',
      message: 'Mở Quanh rồi đi dạo, sương sẽ tan dần.',
    },
    noLocation: {
      title: 'Bật vị trí để khám phá',
      message: 'Bạn đi tới đâu, sương tan tới đó.',
    },
    inaccurate: {
      title: 'Đang chờ GPS tốt hơn',
      message: 'Bạn ra chỗ thoáng để khám phá tiếp nhé.',
    },
    offline: {
      title: 'Bạn đang mất mạng',
      message: 'Cứ đi tiếp nhé, Quanh vẫn ghi nhận hết.',
    },
  },
  erase: {
    action: 'Xóa lịch sử khám phá',
    title: 'Phủ sương lại bản đồ?',
    message:
      'Mọi nơi bạn đã khám phá sẽ bị xóa hẳn. XP và thành tích vẫn còn; bạn nhận tiếp XP khám phá khi bản đồ mới rộng hơn bản đồ hôm nay.',
    confirm: 'Xóa lịch sử',
    done: 'Đã xóa lịch sử khám phá',
  },
  levelUp: { title: 'Lên cấp {{level}}!', message: 'Rành phố hơn rồi đó.' },
  achievements: {
    first_pin: { title: 'Ghim đầu', description: 'Thả chiếc ghim đầu tiên.' },
    first_confirmation: {
      title: 'Nhân chứng',
      description: 'Chạm “Tôi cũng thấy” trên ghim của hàng xóm.',
    },
    first_memory: { title: 'Lưu bút', description: 'Để lại một kỷ niệm ở một địa điểm.' },
    memories_10: { title: 'Hồi ký', description: 'Để lại 10 kỷ niệm quanh thành phố.' },
    first_checkpoint: { title: 'Mở lối', description: 'Mở một trạm trong hành trình.' },
    checkpoints_20: { title: 'Cao thủ', description: 'Mở 20 trạm.' },
    first_world: { title: 'Về đích', description: 'Đi trọn một hành trình.' },
    worlds_3: { title: 'Lữ khách', description: 'Hoàn thành 3 hành trình.' },
    cells_10: { title: 'Dạo phố', description: 'Xua tan 10 ô sương.' },
    cells_100: { title: 'Rong ruổi', description: 'Xua tan 100 ô sương.' },
    cells_1000: { title: 'Bản đồ sống', description: 'Xua tan 1.000 ô sương.' },
    level_5: { title: 'Thổ địa', description: 'Đạt cấp 5.' },
  },
};
