import Camera from 'lucide-react-native/icons/camera';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';

import type { LiveViewName } from '../../stores/liveView';
import { ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores } from '../../ui/appContext';
import { useSheet } from '../../ui/SheetHost';
import { CaptureSheet } from './CaptureSheet';

export const CaptureButton = observer(function CaptureButton({ view }: { view: LiveViewName }) {
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const isRecording = useStores().capture.activeKind === 'video';
  return (
    <ActionButton
      testID="capture"
      icon={isRecording ? Video : Camera}
      color={isRecording ? 'alert' : 'text'}
      label={t('capture.title')}
      onPress={() => openSheet(<CaptureSheet view={view} />)}
    />
  );
});
