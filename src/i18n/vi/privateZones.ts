import type * as en from '../en/privateZones';

export const privateZones: typeof en.privateZones = {
  title: 'Vùng riêng tư',
  emptyTitle: 'Giữ kín nhà mình',
  description:
    'Trong vùng riêng tư, Ra-đa không tính bạn, Thế giới của tôi không ghi lại gì, và Quanh sẽ hỏi trước khi bạn đăng.',
  storedLocally: 'Chỉ lưu trên máy bạn, không gửi đi đâu.',
  add: 'Thêm vùng riêng tư',
  limitReached: 'Bạn đã có đủ {{count}} vùng. Xóa bớt một vùng để thêm nhé.',
  newTitle: 'Vùng riêng tư mới',
  editTitle: 'Sửa vùng riêng tư',
  name: 'Tên',
  namePlaceholder: 'Nhà, công ty, trường học…',
  defaultName: 'Nhà',
  radius: 'Bán kính',
  radiusValue: 'Trong vòng {{distance}}',
  dragHint: 'Kéo bản đồ để đặt vùng.',
  save: 'Lưu vùng',
  delete: 'Xóa vùng',
  deleteTitle: 'Xóa “{{name}}”?',
  deleteMessage: 'Quanh sẽ coi khu vực này như mọi nơi khác.',
};
