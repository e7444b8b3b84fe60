import type * as en from '../en/map';

export const map: typeof en.map = {
  improveMap: 'Góp ý bản đồ',
  mapData: 'Dữ liệu bản đồ',
  resizeSheet: 'Mở rộng hoặc thu gọn',
  locate: 'Về vị trí của tôi',
  probablyCleared: 'Có vẻ đã hết',
  allCategories: 'Tất cả',
  dropPin: 'Thả ghim',
  search: 'Tìm địa điểm và ghim',
  pinsInView: 'Ghim trong khu vực này',
  pinsAtSpot: 'Ghim tại điểm này',
  pinsHere_one: '{{count}} ghim ở đây',
  pinsHere_other: '{{count}} ghim ở đây',
  emptyTitle: 'Quanh đây đang yên ắng',
  emptyMessage: 'Có chuyện gì hàng xóm nên biết không?',
  tools: {
    pulse: 'Nhịp phố',
    heatmap: 'Điểm nóng',
    radar: 'Ra-đa',
    timeMachine: 'Thời gian',
    surprise: 'Gợi ý',
  },
};
