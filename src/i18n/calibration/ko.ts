import type { en } from './en';

export const ko: typeof en = {
  import: '파일 가져오기',
  matchWithoutFile: '파일 없이 레벨 맞추기',
  reading: '파일을 읽는 중',
  empty:
    'dB SPL로 측정하려면 마이크 캘리브레이션 파일을 가져오거나 교정기 또는 소음계에 레벨을 맞추세요.',
  list: {
    none: '없음',
    noneDetail: '상대 측정값(dBFS)',
    curveOnly: '곡선만 보정, dBFS rel.',
    placeholder: '감도 {{sensitivity}} dB, 임시 값',
    estimated: '감도 {{sensitivity}} dB, 추정',
    typed: '감도 {{sensitivity}} dB',
    matched: '감도 {{sensitivity}} dB, 맞춤 완료',
    noFile: '파일 없음',
    points: '{{pointCount}}개 포인트',
  },
  actions: {
    open: '{{name}} 메뉴',
    edit: '이름과 감도 편집',
    match: '교정기 또는 소음계에 맞추기',
    curveOnly: '곡선만 보정',
    removesSensitivity: '감도 값을 지웁니다',
    deleteTitle: '이 캘리브레이션을 삭제할까요?',
    deleteMessage: '‘{{name}}’ 캘리브레이션과 감도가 앱에서 삭제됩니다.',
  },
  suspended: {
    title: '캘리브레이션 일시 중지됨',
    message:
      '‘{{input}}’ 입력용 캘리브레이션입니다. 이 입력을 사용하기 전까지는 상대값으로 표시됩니다.',
    move: '‘{{input}}’에 적용',
  },
  preview: {
    label: '마이크 주파수 응답(Hz별 dB)',
    range: '{{from}}~{{to}} Hz, {{pointCount}}개 포인트.',
    resampled: '{{rowCount}}개 행에서 보간했습니다.',
    omitted: '1 Hz~30 kHz를 벗어나 제외한 행: {{rowCount}}개.',
  },
  form: {
    title: '마이크 캘리브레이션',
    name: '이름',
    nameMissing: '이름을 입력하세요.',
    sensitivity: '감도(0 dBFS일 때의 dB SPL)',
    match: '맞추기',
    hint: {
      placeholder: '파일에 감도 정보가 없어 임시 값을 넣었습니다. 레벨을 맞추거나 직접 입력하세요.',
      estimated:
        '이 입력에서 검증되지 않은 값입니다. 레벨을 맞추거나 직접 입력할 때까지 ‘추정’이 표시됩니다.',
      general:
        '풀 스케일에 도달하는 음압 레벨로, 보통 90~140 dB입니다. 파일의 Sens Factor와는 다릅니다.',
    },
  },
  question: {
    title: '감도를 알 수 없음',
    message: '임시 값을 쓰면 레벨이 30 dB까지 틀릴 수 있습니다. 어떻게 할까요?',
    matchDetail: '3초 만에 정확한 dB SPL',
    curveOnlyDetail: 'EQ 조정에는 충분하며 dBFS rel.로 유지',
    useValue: '이 값 사용: {{sensitivity}} dB',
    useValueDetail: 'dB SPL에 ‘추정’ 표시',
  },
  match: {
    title: '기준 레벨에 맞추기',
    input: '입력: {{input}}',
    calibrator: {
      name: '교정기',
      instruction: '교정기를 마이크에 단단히 끼우고 전원을 켜세요.',
      level: '교정기 레벨',
    },
    meter: {
      name: '소음계',
      instruction: '핑크 노이즈를 일정하게 재생하고 두 마이크를 나란히 놓으세요.',
      weighting: '소음계의 가중치',
      level: '소음계의 측정값',
    },
    measure: '측정 후 저장',
    measuring: '3초 동안 측정합니다. 움직이지 마세요.',
    failure: {
      clipped: '입력이 클리핑되었습니다. 레벨이나 입력 게인을 낮추고 다시 측정하세요.',
      tooQuiet: '신호가 너무 작습니다. 음원과 입력을 확인하고 다시 측정하세요.',
      unsteady:
        '레벨이 일정하지 않습니다. 소리를 일정하게 하고 마이크를 고정한 뒤 다시 측정하세요.',
      noTone: '교정기 신호음이 감지되지 않았습니다. 전원과 장착 상태를 확인하고 다시 측정하세요.',
      interrupted: '오디오 입력이 끊겼습니다. 다시 측정하세요.',
    },
  },
  problem: {
    title: '인식할 수 없는 캘리브레이션 파일',
    tooLarge: '파일이 2 MB를 넘습니다. Hz와 dB 행으로 된 텍스트 파일을 선택하세요.',
    notText: '텍스트 파일이 아닙니다. Hz와 dB 행으로 된 텍스트 파일을 선택하세요.',
    markup: 'Hz와 dB 행이 아닌 웹 페이지입니다. 텍스트 파일 자체를 내려받으세요.',
    readFailed: '파일을 열 수 없습니다. 이 기기에 복사한 뒤 다시 시도하세요.',
    equalizerList:
      '이 파일은 곡선이 아니라 EQ 필터 목록입니다. Hz와 dB 행으로 된 파일을 선택하세요.',
    noAudioBand:
      '파일에 20 Hz~20 kHz 범위의 데이터가 너무 적습니다. 첫 번째 열은 Hz 단위여야 합니다.',
    levelNotInDb:
      '{{lineNumber}}번째 줄의 레벨이 −200~200 dB를 벗어납니다. 두 번째 열은 dB 단위여야 합니다.',
    tooFewPoints:
      '포인트가 {{pointCount}}개로 너무 적습니다. 1 Hz~30 kHz 범위의 Hz와 dB 행이 {{minPointCount}}개 이상 필요합니다.',
    malformedRow: '{{lineNumber}}번째 줄을 읽을 수 없습니다. 1000 -0.5처럼 숫자 두 개로 적으세요.',
    ambiguousComma:
      '{{lineNumber}}번째 줄의 쉼표가 열 구분인지 소수점인지 알 수 없습니다. 열을 탭이나 세미콜론으로 구분해 저장하세요.',
    ambiguousGrouping:
      '{{lineNumber}}번째 줄 주파수의 구분 기호가 천 단위인지 소수점인지 알 수 없습니다. 천 단위 구분 기호 없이 저장하세요.',
    notAscending: '{{lineNumber}}번째 줄의 주파수가 오름차순이 아닙니다. 앞 줄보다 높아야 합니다.',
    levelOutOfRange: '{{lineNumber}}번째 줄의 레벨이 −40~40 dB 범위를 벗어났습니다.',
  },
};
