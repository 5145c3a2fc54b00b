import type { en } from './en';

export const ko: typeof en = {
  live: '실시간',
  hold: '홀드',
  curves: '곡선',
  fit: '맞춤',
  difference: '{{difference}} dB · {{name}} 대비',
  exitFullScreen: '전체 화면 종료',
  beforeStart: '시작을 누르면 소리가 보입니다.',
  noWebGl:
    '그래프를 표시하려면 WebGL이 필요합니다. 브라우저 설정에서 그래픽 가속을 켜고 새로고침하세요.',
  summary: {
    bands: '{{from}}~{{to}} Hz, {{bandCount}}밴드 스펙트럼.',
    line: '{{from}}~{{to}} Hz 스펙트럼.',
    highest: '{{name}}: {{frequency}} Hz에서 최고 {{level}} dB.',
    others: '함께 표시: {{names}}.',
  },
};
