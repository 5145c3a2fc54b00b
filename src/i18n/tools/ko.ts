import type { en } from './en';

export const ko: typeof en = {
  calibration: {
    title: '캘리브레이션',
    detail: '마이크 보정 파일을 불러와 dB SPL로 측정',
  },
};
