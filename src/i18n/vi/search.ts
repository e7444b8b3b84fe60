import type * as en from '../en/search';

export const search: typeof en.search = {
  clear: 'Xóa nội dung tìm kiếm',
  nearYou: 'Địa điểm gần bạn',
  aroundTown: 'Địa điểm trong thành phố',
  places: 'Địa điểm',
  pins: 'Ghim đang hoạt động',
  startTitle: 'Tìm địa điểm hoặc ghim',
  startMessage: 'Thử tên chợ, quán hay công viên. Gõ không dấu cũng được.',
  emptyTitle: 'Không tìm thấy “{{query}}”',
  emptyMessage: 'Thử gõ ngắn hơn, hoặc tự thêm nơi này vào bản đồ.',
  addPlace: 'Thêm địa điểm',
  addPlaceHint: 'Bản đồ còn thiếu nơi bạn biết?',
};
