import type { en } from './en';

export const ko: typeof en = {
  signal: '신호',
  waveforms: {
    pink: '핑크',
    white: '화이트',
    sine: '사인',
    sweep: '스윕',
  },
  signalNames: {
    pink: '핑크 노이즈',
    white: '화이트 노이즈',
    sine: '사인파 {{frequency}} Hz',
    sweep: '스윕',
  },
  presets: '자주 쓰는 주파수',
  sweepLaw: '스윕 방식',
  laws: {
    log: '로그',
    lin: '선형',
  },
  side: '채널',
  sides: {
    left: '왼쪽',
    right: '오른쪽',
    both: '양쪽',
    inverted: '역상',
  },
  sideCodes: {
    left: 'L',
    right: 'R',
    both: 'L+R',
    inverted: 'L−R',
  },
  invertedHint: '양쪽을 재생하며 오른쪽만 역상입니다. 배선이 올바르면 저음이 줄어듭니다.',
  fields: {
    frequencyHz: '주파수',
    sweepSeconds: '길이',
    levelDbfs: '레벨',
    lowCutHz: '하한 주파수',
    highCutHz: '상한 주파수',
  },
  noiseLimit: '클리핑을 막기 위해 노이즈는 {{level}}까지만 올라갑니다.',
  cuts: {
    title: '주파수 범위',
    low: '로우 컷',
    lowDetail: '트위터를 보호합니다',
    high: '하이 컷',
  },
  play: '재생',
  playing: '재생 중',
  preparing: '신호 준비 중',
  stop: '제너레이터 정지',
  warnings: {
    highLevel: '이 레벨은 스피커와 청력을 손상시킬 수 있습니다.',
    belowLowCut: '로우 컷은 사인파에 적용되지 않습니다. 이 톤은 컷보다 낮습니다.',
    bluetooth:
      '블루투스로 출력 중입니다. 지연과 코덱이 결과를 왜곡하므로 케이블이나 WAV 파일이 더 정확합니다.',
  },
  wav: {
    title: 'USB 메모리용',
    save: 'WAV로 저장',
    saving: '저장 중…',
    hint: '위 설정으로 5분 길이의 16비트 스테레오 파일을 만듭니다. 약 58 MB입니다.',
  },
  notices: {
    outputChanged: '출력이 바뀌어 신호를 멈췄습니다. 볼륨을 확인한 뒤 다시 재생하세요.',
    playFailed: '신호를 재생하지 못했습니다. 통화를 끝내고 출력을 확인한 뒤 다시 시도하세요.',
  },
};
