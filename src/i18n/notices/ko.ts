import type { en } from './en';

export const ko: typeof en = {
  storageFull: '저장 공간이 가득 차서 저장하지 못했습니다. 공간을 확보한 뒤 다시 시도하세요.',
  writeFailed:
    '저장하지 못했습니다. 기존 데이터는 그대로입니다. 여유 공간을 확인한 뒤 다시 시도하세요.',
  settings: {
    damaged: '설정을 읽을 수 없어 기본값을 사용합니다. 저장된 파일은 그대로 둡니다.',
    newerVersion:
      '더 새로운 버전에서 저장한 설정이라 기본값을 사용합니다. 앱을 업데이트하면 복원됩니다.',
  },
  unreadable: {
    damaged: '손상되어 표시할 수 없는 항목이 {{itemCount}}개 있습니다. 파일은 그대로 둡니다.',
    newerVersion:
      '더 새로운 버전에서 저장한 항목이 {{itemCount}}개 있습니다. 열려면 앱을 업데이트하세요.',
  },
  screenFailed: {
    title: '이 화면에 문제가 생겼습니다',
    message: '저장된 데이터는 안전합니다.',
    action: '분석기로 돌아가기',
  },
  startupFailed:
    '앱을 시작하지 못했습니다. 닫았다가 다시 여세요. 브라우저에서는 HTTPS나 localhost를 사용하고 사이트 데이터를 허용하세요.',
};
