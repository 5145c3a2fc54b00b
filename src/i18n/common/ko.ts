import type { en } from './en';

export const ko: typeof en = {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  save: '저장',
  start: '시작',
  stop: '정지',
  resume: '재개',
  discard: {
    question: '입력한 내용을 버릴까요?',
    confirm: '버리기',
    keep: '계속 편집',
  },
  field: {
    toggleSign: '{{label}} 부호 바꾸기',
    outOfRange: '{{min}}에서 {{max}} 사이의 숫자를 입력하세요.',
  },
  tabs: {
    index: '분석기',
    references: '레퍼런스',
    generator: '제너레이터',
    tools: '도구',
    settings: '설정',
  },
  modes: {
    fft: 'FFT',
    oct1: '1/1 oct',
    oct3: '1/3 oct',
    oct6: '1/6 oct',
  },
  readings: {
    level: '레벨',
    peak: '피크',
    max: '최대',
    leq: 'Leq',
    note: '음정',
  },
  estimated: '추정',
  clipped: '클립',
  spectrogram: '스펙트로그램',
  microphone: '마이크',
};
