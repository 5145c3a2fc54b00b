import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Square from 'lucide-react-native/icons/square';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import type { Capture } from '../../storage/captureFormat';
import type { LiveViewName } from '../../stores/liveView';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { useWindowLayout } from '../../ui/useLayout';
import { describeCapture } from './describeCapture';

export const CaptureSheet = observer(function CaptureSheet({ view }: { view: LiveViewName }) {
  const { capture, exporting } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { closeSheet } = useSheet();
  const { width, height } = useWindowLayout();
  const orientation = width > height ? 'landscape' : 'portrait';
  const problem = exporting.pictureProblems[view];
  const latestCapture = capture.library.items.at(0);
  const isBusy = capture.activeKind !== null;

  function closeAndRun(action: () => unknown): void {
    closeSheet();
    action();
  }

  function openReview(item: Capture): void {
    capture.selectCapture(item);
    router.navigate('/capture-review');
  }

  if (capture.recordedSeconds !== null) {
    return (
      <Sheet title={t('capture.title')}>
        <Button
          icon={Square}
          variant="destructive"
          label={t('capture.stopRecording')}
          onPress={() => closeAndRun(() => capture.stopRecording())}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('capture.title')}>
      {problem && <Banner tone="info" icon={Camera} message={t(`exporting.problem.${problem}`)} />}
      <View>
        <ListRow
          testID="capture-photo"
          icon={Camera}
          label={t('capture.photo.title')}
          detail={t('exporting.picture.detail')}
          disabled={isBusy || problem !== null}
          onPress={() => closeAndRun(() => capture.takePhoto(view, orientation))}
        />
        <ListRow
          testID="capture-video"
          icon={Video}
          label={t('capture.video.title')}
          detail={t('capture.video.detail')}
          disabled={isBusy}
          onPress={() => closeAndRun(() => capture.recordVideo(view, orientation))}
        />
        {latestCapture && (
          <ListRow
            testID="capture-latest"
            icon={Images}
            label={t('capture.latest')}
            detail={describeCapture(latestCapture, locale)}
            disabled={isBusy}
            onPress={() => closeAndRun(() => openReview(latestCapture))}
          />
        )}
      </View>
    </Sheet>
  );
});
