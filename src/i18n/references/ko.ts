import type { en } from './en';

export const ko: typeof en = {
  freeze: '고정',
  nothingToFreeze: '아직 고정할 데이터가 없습니다',
  saveTitle: '레퍼런스로 저장',
  saved: '“{{name}}” 저장됨',
  defaultName: '레퍼런스 {{number}}',
  name: '이름',
  invalidName: '이름을 1~{{maxLength}}자로 입력하세요.',
  usage: '{{used}} / {{limit}}',
  loading: '불러오는 중…',
  empty: '측정을 고정해 두고 나중에 비교하세요.',
  openAnalyzer: '분석기 열기',
  differentMode: '다른 모드',
  shapeOnly: '형태만',
  corrected: '마이크 보정 있음',
  uncorrected: '마이크 보정 없음',
  show: '{{name}} 표시',
  actions: '{{name}} 메뉴',
  rename: '이름 바꾸기',
  exportCsv: 'CSV 내보내기',
  delete: {
    title: '“{{name}}” 레퍼런스를 삭제할까요?',
    message: '삭제한 레퍼런스는 복구할 수 없습니다.',
  },
  limit: {
    title: '먼저 레퍼런스를 삭제하세요',
    message:
      '레퍼런스는 {{limit}}개까지 저장할 수 있습니다. 하나를 삭제하는 동안 새 측정은 그대로 유지됩니다.',
  },
  color: '색상',
  colors: {
    orange: '주황',
    violet: '보라',
    blue: '파랑',
    pink: '분홍',
    green: '초록',
    yellow: '노랑',
    brown: '갈색',
    grey: '회색',
  },
};
