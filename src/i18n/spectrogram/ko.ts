import type { en } from './en';

export const ko: typeof en = {
  beforeStart: '시작을 누르면 시간에 따른 소리의 변화가 보입니다.',
  latest: '최신',
  seconds: '{{seconds}}초',
  colors: '색상',
  automatic: '신호에 자동 맞춤',
  brightest: '가장 밝은 색',
  darkest: '가장 어두운 색',
  summary:
    '{{minHz}}~{{maxHz}} Hz, {{oldest}}~{{newest}}초 구간의 스펙트로그램. 색상 범위는 {{minDb}}~{{maxDb}} dB입니다.',
};
