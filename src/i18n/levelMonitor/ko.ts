import type { en } from './en';

export const ko: typeof en = {
  intro: '시작을 누르면 기록이 시작됩니다. 분석 중에는 다른 화면에서도 계속 기록됩니다.',
  disclaimer: '참고용이며 법적 효력이 없습니다.',
  window: '이동 구간',
  minutes: '{{minutes}}분',
  coverage: {
    full: '전체 구간 측정됨',
    partial: '{{window}} 중 {{measured}} 측정됨',
  },
  clipped: '입력 클리핑: 표시된 값은 하한값입니다.',
  waiting: '신호를 기다리는 중',
  notMeasured: '시작을 누르면 여유가 표시됩니다',
  headroom: 'dB 여유',
  excess: 'dB 초과',
  state: {
    within: '한계값 이내',
    near: '한계값 근접',
    over: '한계값 초과',
    uncertain: '초과 가능성 있음',
  },
  limit: {
    title: '한계값',
    value: '한계값 {{limit}} dB',
    set: '한계값 설정',
    setDetail: '남은 여유를 확인하세요',
    field: '{{minutes}}분 LAeq 상한',
    hint: '한계값 {{margin}} dB 아래부터 노란색, 초과하면 빨간색으로 표시됩니다.',
    remove: '한계값 해제',
  },
  calibrate: {
    title: '캘리브레이션 후 한계값 사용',
    detail: '신뢰할 수 있는 dB SPL이 필요합니다',
    explanation:
      '한계값에는 dB SPL이 필요하며, 임시 감도는 30 dB까지 틀릴 수 있습니다. 교정기나 소음계에 맞추거나, 감도를 입력하거나, UMIK 파일을 가져오세요.',
  },
  chart: {
    now: '현재',
    shortTerm: '단시간 LAeq',
    empty: '레벨 이력. 측정값이 없습니다.',
    summary:
      '최근 {{minutes}}분의 레벨 이력. 이동 LAeq {{min}}~{{max}} {{unit}}, 공백 {{gapCount}}개.',
  },
  finish: {
    action: '종료',
    title: '이 기록을 종료할까요?',
    message:
      '분석이 멈추고 이동 구간 값이 지워집니다. 기록은 목록에 남습니다. 잠시 쉴 때는 정지를 누르세요.',
    confirm: '기록 종료',
  },
  logs: {
    title: '기록',
    fileName: '레벨 기록',
    empty: '아직 기록이 없습니다. 레벨 모니터에서 시작을 누르세요.',
    reading: '읽는 중…',
    running: '기록 중',
    paused: '기록 일시 정지',
    active: '현재 기록',
    measured: '{{duration}} 측정됨',
    unreadable: '읽을 수 없음',
    damaged:
      '이 기록에서 손상된 부분: {{partCount}}개. 공백으로 처리되며 파일은 그대로 유지됩니다.',
    newerVersion:
      '이 기록에서 더 새로운 앱 버전으로 저장된 부분: {{partCount}}개. 앱을 업데이트할 때까지 공백으로 처리됩니다.',
    deleteTitle: '이 기록을 삭제할까요?',
    deleteMessage: '되돌릴 수 없습니다.',
    deleteActive: '현재 기록입니다. 분석이 멈추고 이동 구간 값이 지워집니다. 되돌릴 수 없습니다.',
    deleteFailed: '기록을 완전히 삭제하지 못했습니다. 다시 시도하세요.',
  },
  writeFailed:
    '레벨 모니터가 저장하지 못했습니다. 앱을 종료하지 말고 공간을 확보하세요. 데이터를 보관하며 계속 시도합니다.',
  settingsUnreadable:
    '레벨 모니터의 한계값과 구간을 읽지 못했습니다. 다시 설정하세요. 기록은 그대로 유지됩니다.',
};
