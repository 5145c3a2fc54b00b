import type { en } from './en';

export const ko: typeof en = {
  now: '지금 울림',
  latest: '최근 감지',
  frequency: '주파수',
  fader: 'EQ 페이더',
  heardNow: '지금',
  heardAgo: '{{duration}} 전',
  hum: '{{frequency}} Hz 험 가능성',
  harmonic: '배음 추정: {{order}} × {{frequency}} Hz',
  height: '주변보다 최대 {{height}} dB 높음',
  occurrences: '{{occurrenceCount}}회 감지',
  empty: {
    stopped: '시작을 누르세요. 하울링, 룸 모드, 험이 지울 때까지 여기에 표시됩니다.',
    listening:
      '아직 울리는 소리가 없습니다. 게인을 천천히 올리거나 핑크 노이즈로 룸 모드를 찾아보세요.',
  },
  clear: {
    action: '지우기',
    title: '목록을 지울까요?',
    message: '아직 울리는 소리는 다시 표시됩니다.',
  },
  tone: {
    hint: '이 주파수를 재생하고 공간을 돌아다니며 확인하거나 떨림음을 찾아보세요.',
  },
};
