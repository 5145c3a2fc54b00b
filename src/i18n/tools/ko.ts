import type { en } from './en';

export const ko: typeof en = {
  calibration: {
    title: '캘리브레이션',
    detail: '마이크 보정 파일을 불러와 dB SPL로 측정',
  },
  tune: {
    title: '튜닝',
    detail: '차량이나 공간을 측정하고 EQ 값과 보고서 받기',
  },
  resonances: {
    title: '공진',
    detail: '하울링, 룸 모드, 험 찾기',
  },
  levelMonitor: {
    title: '레벨 모니터',
    detail: '이동 LAeq를 한계값과 비교하고 기록',
  },
};
