import type * as en from '../en/map';

export const map: typeof en.map = {
  improveMap: 'Góp ý bản đồ',
  mapData: 'Dữ liệu bản đồ',
  resizeSheet: 'Mở rộng hoặc thu gọn',
  locate: 'Về vị trí của tôi',
  probablyCleared: 'Có vẻ đã hết',
  allCategories: 'Tất cả',
  dropPin: 'Thả ghim',
  search: 'Tìm địa điểm, ghim',
  pinsInView: 'Ghim trong khu vực này',
  pinsAtSpot: 'Ghim tại điểm này',
  pinsHere_one: '{{count}} ghim ở đây',
  pinsHere_other: '{{count}} ghim ở đây',
  noPinsHere: 'Chưa có ghim nào',
  emptyTitle: 'Quanh đây đang yên ắng',
  emptyMessage: 'Có gì cần báo hàng xóm không?',
  live: 'Trực tiếp',
  loadingPins: 'Đang xem quanh đây…',
  pinsUpdated: 'Cập nhật lần cuối: {{age}}',
  noSavedPins: 'Khu này chưa có ghim nào được lưu',
  draftsWaiting_one: '{{count}} ghim chờ đăng',
  draftsWaiting_other: '{{count}} ghim chờ đăng',
  pinsFailed: 'Chưa tải được ghim mới',
  tapToRetry: 'Chạm để thử lại',
  basemapFailed: 'Chưa tải được nền bản đồ',
  basemapFailedMessage: 'Các ghim vẫn đang cập nhật',
  tools: {
    pulse: 'Nhịp phố',
    heatmap: 'Điểm nóng',
    radar: 'Ra-đa',
    timeMachine: 'Thời gian',
    surprise: 'Gợi ý',
  },
};

export const pulse: typeof en.pulse = {
  subtitle: 'Mới nhất trong vòng {{radius}}',
  justNow: 'Vừa xong',
  lastHour: 'Trong một giờ qua',
  earlier: 'Trước đó',
  confirmation_one: '{{count}} người thấy',
  confirmation_other: '{{count}} người thấy',
};

export const heatmap: typeof en.heatmap = {
  quiet: '24 giờ qua · Vắng',
  busy: 'Đông',
  empty: '24 giờ qua ở đây yên ắng',
  failed: 'Chưa tải được điểm nóng',
};

export const timeMachine: typeof en.timeMachine = {
  title: 'Cỗ máy thời gian',
  hint: 'Kéo về quá khứ hoặc tương lai',
  viewingPast: 'Đang xem quá khứ',
  viewingFuture: 'Đang xem lịch sắp tới',
  inFuture: '{{offset}} nữa',
  pastCount_one: 'lúc đó có {{count}} ghim',
  pastCount_other: 'lúc đó có {{count}} ghim',
  futureCount_one: 'hôm đó có {{count}} ghim',
  futureCount_other: 'hôm đó có {{count}} ghim',
  now: 'Bây giờ',
  backToNow: 'Về hiện tại',
  hourBack: '−1 giờ',
  hourForward: '+1 giờ',
};
