import type * as en from '../en/hazards';

export const hazards: typeof en.hazards = {
  depthQuestion: 'Ngập tới đâu?',
  depths: {
    ankle: { label: 'Mắt cá', title: 'Ngập tới mắt cá', advice: 'Chạy chậm vẫn qua được' },
    exhaust: { label: 'Ống pô', title: 'Ngập tới ống pô', advice: 'Xe dễ chết máy' },
    seat: { label: 'Yên xe', title: 'Ngập tới yên xe', advice: 'Xe sẽ chết máy' },
    impassable: { label: 'Không qua được', title: 'Không qua được', advice: 'Hãy đi đường khác' },
  },
  depthAge: '{{age}}',
  depthUnknown: 'Không rõ',
  history: 'Ngập {{dayCount}} ngày trong {{periodDays}} ngày qua, thường vào {{start}}–{{end}}',
  historyTitle: 'Chỗ này hay ngập',
};
