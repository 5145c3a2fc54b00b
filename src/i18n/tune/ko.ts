import type { en } from './en';

export const ko: typeof en = {
  "steps": {
    "measure": "측정",
    "target": "타깃",
    "compare": "비교",
    "advice": "EQ",
    "report": "보고서"
  },
  "side": "채널",
  "sides": {
    "left": "왼쪽",
    "right": "오른쪽",
    "both": "양쪽"
  },
  "slots": {
    "left": {
      "before": "왼쪽 튜닝 전",
      "after": "왼쪽 튜닝 후"
    },
    "right": {
      "before": "오른쪽 튜닝 전",
      "after": "오른쪽 튜닝 후"
    },
    "both": {
      "before": "양쪽 튜닝 전",
      "after": "양쪽 튜닝 후"
    }
  },
  "curves": {
    "before": "튜닝 전",
    "after": "튜닝 후",
    "predicted": "예상"
  },
  "next": "다음: {{name}}",
  "increase": "{{label}} 올리기",
  "decrease": "{{label}} 내리기",
  "restoreDefaults": "기본값으로 되돌리기",
  "deviationFromTarget": "타깃과의 편차",
  "fileRefused": "인식할 수 없는 곡선 파일",
  "newJob": {
    "action": "새 작업",
    "title": "이 작업을 삭제하고 새로 시작할까요?",
    "message": "EQ 추천값, 고객, 메모가 삭제됩니다. 레퍼런스, 타깃 곡선, 업체명은 유지됩니다."
  },
  "measure": {
    "empty": "EQ를 끄세요. 한 번 누르면 3초간 배경 소음을 잰 뒤, 마이크를 움직이는 동안 핑크 노이즈를 측정합니다.",
    "start": {
      "left": "왼쪽 측정",
      "right": "오른쪽 측정",
      "both": "양쪽 측정"
    },
    "repeat": "재측정",
    "measureAgain": "다시 측정",
    "keep": "유지",
    "stage": "측정",
    "notMeasured": "측정 안 함",
    "afterHint": "프로세서에 EQ를 입력한 뒤 같은 볼륨으로 측정하세요. 작업은 그대로 유지됩니다.",
    "fadedByNoise": "흐린 밴드: {{bandCount}}개. 배경 소음과의 차이가 10 dB 미만이라 EQ 계산에서 제외됩니다.",
    "fadedByFile": "흐린 밴드: {{bandCount}}개. 파일에 해당 대역이 없습니다.",
    "interrupted": "측정이 중단되어 저장되지 않았습니다. 다시 측정하세요.",
    "tooQuiet": "배경 소음보다 10 dB 높은 밴드가 없어 저장하지 않았습니다. 볼륨을 높이고 다시 측정하세요.",
    "unsaved": "이 측정은 작업에는 있지만 레퍼런스에는 없습니다.",
    "import": "측정 파일 가져오기",
    "useReference": "레퍼런스 사용",
    "remove": "작업에서 제거",
    "removeMessage": "이 측정으로 계산한 EQ 추천값도 제거됩니다. 저장된 레퍼런스는 유지됩니다."
  },
  "warnings": {
    "clipped": {
      "title": "입력이 클리핑되었습니다",
      "message": "볼륨을 낮추고 다시 측정하세요."
    },
    "samplesLost": {
      "title": "샘플이 손실되었습니다",
      "message": "다른 앱을 닫고 다시 측정하세요."
    },
    "unsteady": {
      "title": "노이즈가 일정하지 않았습니다",
      "message": "소리가 끊겼거나 마이크가 부딪혔습니다. 다시 측정하세요."
    }
  },
  "setup": {
    "title": "측정 설정",
    "duration": "평균 시간",
    "seconds": "{{value}}초",
    "untilStopped": "정지까지",
    "resolution": "해상도",
    "sources": {
      "phone": "이 휴대폰에서",
      "external": "외부 소스에서"
    },
    "externalHint": "휴대폰은 소리를 내지 않고 USB 메모리 등에서 나오는 노이즈를 기다립니다. 제너레이터에서 핑크 노이즈를 WAV 파일로 저장할 수 있습니다.",
    "playNoise": "노이즈 재생 ({{side}})",
    "stopNoise": "노이즈 정지"
  },
  "run": {
    "quiet": {
      "title": "조용히 해 주세요",
      "message": "배경 소음을 측정 중입니다. 아직 노이즈나 음악을 틀지 마세요."
    },
    "waiting": {
      "title": "핑크 노이즈를 재생하세요",
      "message": "평균은 자동으로 시작됩니다. 노이즈가 이미 재생 중이었다면 취소하고 재생을 멈춘 뒤 다시 측정하세요."
    },
    "leadIn": {
      "title": "준비하세요",
      "message": "청취자의 머리 위치에 마이크를 두세요."
    },
    "averaging": {
      "title": "마이크를 움직이세요",
      "message": "머리 주변에서 양쪽 귀 사이로 천천히 원을 그리세요."
    },
    "finish": "정지 후 저장"
  },
  "target": {
    "kinds": {
      "flat": "플랫",
      "room": "룸",
      "car": "차량",
      "file": "파일"
    },
    "import": "다른 타깃 가져오기",
    "bassDb": "저음 셸프",
    "bassHz": "셸프 주파수",
    "tiltDbPerOctave": "1 kHz 이상 기울기",
    "perOctave": "{{value}} dB/oct",
    "alignedTo": "레벨 기준",
    "notAligned": "타깃 레벨은 작업의 첫 측정에 맞춰집니다.",
    "highPass": "하이패스",
    "lowPass": "로우패스",
    "crossoverHint": "단일 유닛용 링크위츠-라일리 슬로프입니다. 타깃에만 적용되며 노이즈는 필터링하지 않습니다.",
    "slope": "슬로프 (dB/옥타브)",
    "off": "끔",
    "switchOff": "끄기",
    "show": "분석기에 표시",
    "showDetail": "옥타브 보기에 ±3 dB로 표시"
  },
  "range": {
    "title": "범위",
    "from": "시작",
    "to": "끝",
    "notAscending": "끝 주파수는 시작 주파수보다 높아야 합니다.",
    "hint": "스피커가 재생할 수 있는 대역입니다. 편차, EQ, 보고서에 모두 적용됩니다.",
    "tooFewBands": "범위 안에 쓸 수 있는 밴드가 너무 적습니다. 범위를 넓히거나 더 큰 소리로 측정하세요."
  },
  "compare": {
    "empty": "시작을 누르면 실시간 소리를 비교합니다.",
    "deviation": "RMS 편차",
    "offset": "레벨 차이",
    "first": "곡선",
    "second": "비교 대상",
    "shapeOnly": "두 곡선의 레벨 기준이 달라 모양만 비교합니다."
  },
  "advice": {
    "empty": "이 채널의 튜닝 전 측정이 먼저 필요합니다.",
    "equalizer": "이퀄라이저",
    "kinds": {
      "parametric": "파라메트릭",
      "graphic10": "10밴드",
      "graphic31": "31밴드"
    },
    "filters": "필터 수",
    "limits": {
      "maxBoostDb": "최대 전체 부스트",
      "maxCutDb": "필터당 최대 컷",
      "maxLevelDropDb": "평균 레벨 최대 감소",
      "minQ": "최소 Q",
      "maxQ": "최대 Q"
    },
    "calculate": "EQ 계산",
    "calculating": "EQ 계산 중",
    "share": "공유",
    "deviation": "편차",
    "channelGain": "채널 게인",
    "frequency": "주파수",
    "gain": "게인",
    "noFilters": "이 범위를 개선할 필터가 없습니다.",
    "headroom": "헤드룸이 부족하면 모든 채널 게인을 같은 양만큼 낮추세요.",
    "outdated": "계산한 뒤에 측정이나 설정이 바뀌었습니다.",
    "uncorrected": "캘리브레이션 파일이 없어 추천값에 마이크 자체의 응답이 포함됩니다.",
    "shapeOnly": "이 채널과 타깃의 레벨 기준이 다릅니다. 채널 게인은 필터로 바뀐 레벨만 보상합니다."
  },
  "report": {
    "title": "튜닝 보고서",
    "empty": "보고서에는 측정이 하나 이상 필요합니다.",
    "shop": "업체",
    "customer": "고객 또는 차량",
    "notes": "메모",
    "lengthLimit": "{{maxLength}}자까지 입력할 수 있습니다.",
    "create": "PDF 만들기",
    "creating": "PDF 만드는 중…",
    "date": "날짜",
    "plot": "주파수(Hz)별 레벨(dB)",
    "method": "편차",
    "methodText": "타깃과의 차이에서 평균을 뺀 RMS 값, {{range}}. 낮을수록 좋습니다. 흐린 밴드는 제외됩니다.",
    "warning": "주의",
    "imported": "가져온 파일, 캘리브레이션 정보 없음",
    "calibration": "캘리브레이션 “{{name}}”",
    "corrected": "마이크 응답 보정됨",
    "uncorrected": "마이크 응답 보정 안 됨",
    "matched": "기준 레벨에 맞춤"
  }
};
