import type { en } from './en';

export const ko: typeof en = {
  onboarding: {
    title: '들리는 소리를 눈으로',
    microphone: '분석에는 마이크가 필요하며, 측정하는 동안에만 사용합니다.',
    privacy: '모든 데이터는 이 기기에만 남습니다. 계정도 네트워크도 필요 없습니다.',
    relative: '내장 마이크는 상대값을 보여 줍니다. dB SPL은 도구 › 캘리브레이션에서 설정하세요.',
    continue: '계속',
  },
  mode: {
    title: '해상도',
    fft: '모든 주파수를 선으로 표시',
    oct1: '옥타브 밴드',
    oct3: '31밴드 이퀄라이저와 같은 1/3 옥타브 밴드',
    oct6: '1/6 옥타브 밴드',
  },
  scale: {
    title: '주파수 눈금',
    log: '로그',
    lin: '선형',
    logDetail: '옥타브마다 같은 폭',
    linDetail: 'Hz마다 같은 폭',
  },
  weighting: {
    title: '가중치',
    A: '작은 소리의 청감 특성, 소음 기준에 사용',
    C: '큰 소리의 청감 특성, 저음 대부분 포함',
    Z: '평탄 특성, 이퀄라이저 조정에 사용',
  },
  averaging: {
    title: '평균',
    chip: '평균 {{value}}',
    offChip: '평균 끔',
    expSlowChip: '느림',
    off: '끔',
    expSlow: '지수 평균(느림)',
    seconds: '{{seconds}}초',
  },
  reset: '리셋',
  view: '보기',
  more: '더 보기',
  input: {
    title: '입력',
    empty: '아직 입력 장치가 없습니다. 마이크를 연결하고 권한을 허용한 뒤 시작을 누르세요.',
  },
  lostSamples: '샘플 {{sampleCount}}개 손실',
  denied: {
    title: '마이크 권한이 꺼져 있습니다',
    phone: '측정하려면 시스템 설정에서 허용하세요.',
    browser: '주소창 옆의 사이트 설정에서 마이크를 허용한 뒤 시작을 누르세요.',
    openSettings: '설정 열기',
  },
  failure: {
    noInput: {
      title: '마이크를 찾을 수 없습니다',
      message: '마이크를 연결하고 시작을 누르세요. 블루투스 마이크로는 측정할 수 없습니다.',
    },
    inputBusy: {
      title: '마이크가 사용 중입니다',
      message: '통화를 끝내거나 마이크를 쓰는 앱을 닫고 시작을 누르세요.',
    },
    unknown: {
      title: '마이크를 시작하지 못했습니다',
      message: '다시 연결하거나 다른 입력을 고른 뒤 시작을 누르세요.',
    },
  },
  paused: {
    title: '일시 정지됨',
    background: '다른 앱을 쓰는 동안에는 마이크가 꺼집니다.',
    interrupted: '전화, 알람 또는 다른 앱 때문에 중단되었습니다.',
    inputSilenced: '시스템이 마이크를 음소거했습니다.',
    inputLost: '입력 장치가 분리되거나 바뀌었습니다.',
    systemReset: '오디오 시스템이 다시 시작되었습니다.',
  },
};
