import type { en } from './en';

export const ko: typeof en = {
  title: '내보내기',
  spectrum: '스펙트럼',
  working: '파일 준비 중…',
  picture: {
    title: '현재 화면 PNG',
    detail: '측정값, 범례, 날짜 포함',
  },
  averaged: {
    title: '평균 데이터 CSV',
    detail: '분석기에 표시되는 곡선',
    fileSuffix: '평균',
  },
  current: {
    title: '현재 프레임 CSV',
    detail: '평균 미적용',
    fileSuffix: '프레임',
  },
  references: '레퍼런스 CSV',
  problem: {
    notStarted: '아직 측정값이 없습니다. 시작을 누르고 몇 초 동안 측정하세요.',
    incomplete: '곡선이 아직 완성되지 않았습니다. 잠시 후 다시 시도하세요.',
    silent: '입력 신호가 없습니다. 마이크가 연결되어 있고 음소거되지 않았는지 확인하세요.',
    allHidden: '모든 곡선이 숨겨져 있습니다. 범례에서 눌러 표시하세요.',
  },
};
