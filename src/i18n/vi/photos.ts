import type * as en from '../en/photos';

export const photos: typeof en.photos = {
  photo: 'Ảnh',
  add: 'Thêm ảnh',
  takePhoto: 'Chụp ảnh',
  chooseFromGallery: 'Chọn từ thư viện',
  view: 'Xem ảnh',
  remove: 'Bỏ ảnh',
  uploading: 'Đang gửi ảnh…',
  camera: 'Máy ảnh',
  shutter: 'Bấm chụp',
  switchCamera: 'Đổi máy ảnh trước hoặc sau',
  cameraDeniedTitle: 'Quanh cần dùng máy ảnh',
  cameraDeniedMessage: 'Bạn hãy cho phép trong Cài đặt. Máy ảnh chỉ bật khi bạn chụp.',
  cameraFailedTitle: 'Không mở được máy ảnh',
  cameraFailedMessage: 'Có thể một ứng dụng khác đang dùng máy ảnh.',
};
