import type * as en from '../en/location';

export const location: typeof en.location = {
  allow: 'Dùng vị trí của tôi',
  titles: {
    undetermined: 'Quanh cần biết vị trí',
    denied: 'Chưa có quyền vị trí',
    approximate: 'Hãy bật Vị trí chính xác',
    disabled: 'Định vị đang tắt',
  },
  purposes: {
    posting: 'Chỉ người có mặt mới thả được ghim, nên Quanh cần biết bạn đang ở gần.',
    confirming: 'Chỉ người ở gần mới xác nhận được ghim, nên Quanh cần biết bạn đang ở đó.',
    radar: 'Ra-đa cho thấy phố xá ngay quanh bạn, nên cần biết bạn đang ở đâu.',
    unlocking: 'Trạm chỉ mở khi bạn đứng tại đó, nên Quanh cần biết bạn đã tới nơi.',
    nearby: 'Có vị trí, bản đồ sẽ hiện những gì đang diễn ra ngay quanh bạn.',
  },
  steps: {
    comeBack: 'Quay lại đây để làm tiếp',
    ios: {
      denied: ['Mở cài đặt rồi chạm Vị trí', 'Chọn “Khi dùng ứng dụng”'],
      approximate: ['Mở cài đặt rồi chạm Vị trí', 'Bật Vị trí chính xác'],
      disabled: ['Trong Cài đặt, vào Quyền riêng tư & Bảo mật', 'Bật Dịch vụ định vị'],
    },
    android: {
      denied: ['Mở cài đặt, vào Quyền rồi Vị trí', 'Chọn “Chỉ cho phép khi dùng ứng dụng”'],
      approximate: ['Mở cài đặt, vào Quyền rồi Vị trí', 'Bật “Sử dụng vị trí chính xác”'],
      disabled: ['Vuốt xuống từ mép trên màn hình', 'Bật Vị trí'],
    },
  },
};
