import type { en } from './en';

export const ko: typeof en = {
  title: '캡처',
  latest: '최근 캡처',
  recording: '녹화 중 {{time}}',
  stopRecording: '녹화 정지',
  photo: {
    title: '사진',
    description: '분석 화면 사진',
    failed: '사진을 저장하지 못했습니다. 다시 시도하세요.',
    deleteQuestion: '이 사진을 삭제할까요?',
  },
  video: {
    title: '동영상',
    detail: '소리 포함, 최대 10분',
    description: '분석 화면 동영상',
    failed: '녹화에 실패하여 동영상이 저장되지 않았습니다. 다시 시도하세요.',
    deleteQuestion: '이 동영상을 삭제할까요?',
  },
  notices: {
    noSpace: '저장 공간이 부족합니다. {{megabytes}} MB를 확보한 뒤 다시 시도하세요.',
    timeLimit: '최대 길이인 10분에 도달해 녹화를 마쳤습니다. 캡처에서 확인하세요.',
    endedEarly: '녹화가 중단되었습니다. 녹화된 부분은 캡처에서 확인하세요.',
    shareFailed: '파일을 내보내지 못했습니다. 다시 시도하세요.',
  },
  review: {
    title: '캡처 확인',
    empty: '아직 캡처가 없습니다. 돌아가서 캡처를 눌러 사진이나 동영상을 남기세요.',
    interrupted: '앱이 중단되거나 화면에서 벗어나 녹화를 마쳤습니다.',
    unreadable: '이 파일은 여기에서 표시할 수 없습니다. 다른 앱에서 열거나 다시 캡처하세요.',
    saveToPhotos: '사진 앱에 저장',
    shareSheet: '공유',
    download: '다운로드',
    others: '앱에 있는 다른 캡처',
    notSaved: '저장하거나 삭제할 때까지 보관됩니다',
  },
  status: {
    unsaved: '아직 사진 앱에 저장되지 않았습니다.',
    saving: '사진 앱에 저장하는 중…',
    saved: '사진 앱에 저장됨',
    denied:
      '사진 앱에 추가할 권한이 없어 저장하지 못했습니다. 공유하거나 설정에서 접근을 허용하세요.',
    storageFull:
      '저장 공간이 가득 차 사진 앱에 저장하지 못했습니다. 공간을 확보한 뒤 다시 시도하세요.',
    failed: '사진 앱에 저장하지 못했습니다. 다시 시도하거나 공유하세요.',
    notDownloaded: '아직 이 브라우저에만 있습니다. 보관하려면 다운로드하세요.',
    downloaded: '다운로드를 시작했습니다. 앱의 사본은 다음 캡처로 대체됩니다.',
  },
  delete: {
    onlyCopy: '공유하지 않았다면 이것이 유일한 사본입니다.',
    photoLibrary: '사진 앱의 사본은 그대로 남습니다.',
    downloads: '다운로드한 사본은 그대로 남습니다.',
  },
};
