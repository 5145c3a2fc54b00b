import type { en } from './en';

export const ko: typeof en = {
  analysis: '분석',
  display: '화면',
  fftSize: {
    title: 'FFT 크기',
    binWidth: '{{sampleRate}} kHz에서 분해능 {{binWidth}} Hz',
    option: '빈당 {{binWidth}} Hz, 윈도우 {{duration}} ms',
  },
  window: {
    title: '윈도우 함수',
    hann: {
      label: 'Hann',
      detail: '대부분의 작업에 적합',
    },
    flattop: {
      label: 'Flat-top',
      detail: '톤 레벨이 정확하고 피크가 넓음',
    },
    blackman: {
      label: 'Blackman',
      detail: '큰 톤 옆의 작은 톤까지 표시',
    },
  },
  sixthGrid: {
    title: '1/6 옥타브 밴드',
    centered: {
      label: '1 kHz 중심',
      detail: '두 밴드마다 이퀄라이저 페이더와 일치',
    },
    iec: {
      label: 'IEC 61260-1',
      detail: '표준대로 밴드 경계가 1 kHz에 위치',
    },
  },
  language: {
    title: '언어',
    system: '시스템 언어',
  },
  theme: {
    title: '테마',
    dark: '어둡게',
    light: '밝게',
  },
  tileSize: {
    title: '측정값 크기',
    m: '보통',
    l: '크게',
    xl: '아주 크게',
  },
  colorMap: {
    title: '컬러 맵',
    inferno: '인페르노',
    grey: '회색조',
  },
  about: {
    title: '측정 정보',
    detail: '수치의 의미와 검증 방법',
    relative: {
      title: '비교 측정: dBFS rel.',
      text: '내장 마이크로는 EQ 조정 전후, 좌우 차이, 울리는 음처럼 달라진 점을 볼 수 있습니다. 항상 같은 위치에 두세요. 수치는 실제 음량을 뜻하지 않으며, 초저역과 초고역은 실제와 다르게 잡힙니다.',
    },
    absolute: {
      title: '절대 레벨: dB SPL',
      text: '실험실 수준의 레벨을 얻으려면 보정된 측정용 마이크와 보정 파일이 필요합니다. 캘리브레이터나 신뢰할 수 있는 소음계에 맞추세요. 이 앱은 공인 소음계가 아닙니다.',
    },
  },
  check: {
    title: '독립 검증',
    state: '상태',
    difference: '최근 차이',
    verdict: {
      passed: '통과',
      failed: '실패',
      none: '판정 없음',
    },
    reason: {
      pending: '분석을 몇 초 동안 실행하세요.',
      tooQuiet: '신호가 너무 작아 비교할 수 없습니다.',
      lowFrequency: '이 FFT 크기에 비해 저음이 너무 낮습니다. 더 큰 크기나 Z 가중을 선택하세요.',
    },
    method:
      '레벨은 매초 파형과 스펙트럼에서 각각 계산됩니다. 두 값의 차이가 2초 연속 {{limit}} dB를 넘으면 실패입니다. 마이크가 아니라 계산을 검증합니다.',
    limits:
      '−100 dBFS 미만이거나, A 또는 C 가중에서 FFT 크기로 분해할 수 없는 강한 저음이 있으면 판정하지 않습니다.',
    hasFailed:
      '앱을 연 뒤 검증에 실패한 적이 있습니다. 앱을 다시 시작하고 중요한 측정은 다시 하세요.',
  },
  capture: {
    title: '오디오 입력',
    device: '장치',
    sampleRate: '샘플 레이트',
    source: '소스 또는 모드',
    lostSamples: '리셋 후 손실된 샘플',
    empty: '분석을 시작하면 표시됩니다.',
  },
};
