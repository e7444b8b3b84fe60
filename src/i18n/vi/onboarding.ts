import type * as en from '../en/onboarding';

export const onboarding: typeof en.onboarding = {
  progress: 'Bước {{page}} trên {{pageCount}}',
  welcome: { tagline: 'Chuyện quanh đây, do người ở đây kể.', start: 'Bắt đầu' },
  examples: {
    food: { title: 'Xe bánh mì mới mở', detail: 'Cách 40 m' },
    flooding: { title: 'Lê Lợi đang ngập', detail: '6 người cũng thấy' },
    traffic: { title: 'Kẹt cứng cầu Khánh Hội', detail: '12 người cũng thấy · 2 phút trước' },
  },
  tour: {
    title: 'Tin mới từ hàng xóm',
    drop: { title: 'Thả ghim', message: 'Đường ngập, kẹt xe hay tô phở ngon. Vài chạm là xong.' },
    confirm: {
      title: 'Chạm “Tôi cũng thấy”',
      message: 'Ghim được xác nhận sẽ ở lại lâu hơn. Ghim cũ tự biến mất.',
    },
    explore: {
      title: 'Đi một hành trình',
      message: 'Dạo phố theo một câu chuyện và nhận quà từ các quán gần đó.',
    },
  },
  location: {
    title: 'Quanh dùng vị trí ra sao',
    use: {
      title: 'Chỉ khi Quanh đang mở',
      message: 'Để hiện những gì ở gần, và biết bạn có mặt khi thả ghim, xác nhận hay mở trạm.',
    },
    shared: {
      title: 'Vị trí của bạn được giữ kín',
      message:
        'Ghim của bạn là công khai. Chỉ khi bạn đồng ý, Ra-đa mới đếm bạn trong ô 200\u00a0m.',
    },
    stored: {
      title: 'Những gì được lưu',
      message:
        'Ô Ra-đa và nơi bạn xác nhận ghim, trong một giờ. Các ô đã khám phá, chỉ mình bạn thấy, đến khi bạn xóa.',
    },
    chooseCity: 'Tự chọn thành phố',
  },
};
