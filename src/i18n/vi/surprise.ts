import type * as en from '../en/surprise';

export const surprise: typeof en.surprise = {
  nearYou: 'Đáng ghé trong vòng {{radius}}',
  withoutLocation: 'Chưa có vị trí, tính từ trung tâm',
  reasons: {
    active_one: 'Bạn chưa ghé, tuần này có 1 tin.',
    active_other: 'Bạn chưa ghé, tuần này có {{count}} tin.',
    unexplored: 'Một góc yên tĩnh bạn chưa khám phá.',
    random: 'Bạn từng đi ngang đây. Ghé lại lần nữa nhé?',
    repeat: 'Bạn đã xem hết quanh đây rồi. Hay là chọn nơi này?',
  },
  walk: 'khoảng {{distance}} · {{duration}}',
  go: 'Đi thôi',
  another: 'Nơi khác',
  empty: 'Quanh đây chưa có gì — hãy thả ghim đầu tiên.',
};
