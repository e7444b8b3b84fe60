import type * as en from '../en/surprise';

export const surprise: typeof en.surprise = {
  nearYou: 'Một nơi đáng ghé trong vòng {{radius}}',
  withoutLocation: 'Tính từ trung tâm vì chưa có vị trí của bạn',
  reasons: {
    active_one: 'Tuần này có 1 tin, mà bạn chưa ghé lần nào.',
    active_other: 'Tuần này có {{count}} tin, mà bạn chưa ghé lần nào.',
    unexplored: 'Một góc yên tĩnh bạn chưa khám phá.',
    random: 'Bạn từng đi ngang đây. Ghé lại lần nữa nhé?',
    repeat: 'Bạn đã xem hết quanh đây rồi. Hay là chọn nơi này?',
  },
  walk: 'khoảng {{distance}} · {{duration}}',
  go: 'Đi thôi',
  another: 'Nơi khác',
  empty: 'Quanh đây chưa có gì — hãy thả ghim đầu tiên.',
};
