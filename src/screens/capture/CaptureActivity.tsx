import { router, usePathname } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { MAX_CLIP_SECONDS } from '../../stores/capture/clipLimits';
import type { LiveViewName } from '../../stores/liveView';
import { ActivityBar } from '../../ui/ActivityBar';
import { useLocale, useStores } from '../../ui/appContext';

const VIEWS_BY_PATH: Partial<Record<string, LiveViewName>> = {
  '/': 'analyzer',
  '/spectrogram': 'spectrogram',
};

function openReview(): void {
  router.navigate('/capture-review');
}

/** Shows a running recording above every screen, and opens the review of a finished capture. */
export const CaptureActivity = observer(function CaptureActivity() {
  const { capture } = useStores();
  const { t, formatDuration } = useLocale();
  const view = VIEWS_BY_PATH[usePathname()];
  useEffect(() => {
    if (view) capture.setRecordedView(view);
  }, [capture, view]);
  useEffect(() => {
    capture.events.on('reviewRequested', openReview);
    return () => void capture.events.off('reviewRequested', openReview);
  }, [capture]);

  if (capture.recordedSeconds === null) return null;
  const time = `${formatDuration(capture.recordedSeconds)} / ${formatDuration(MAX_CLIP_SECONDS)}`;
  return (
    <ActivityBar
      testID="recording-activity"
      tone="alert"
      icon={CircleDot}
      label={t('capture.recording', { time })}
      stopLabel={t('capture.stopRecording')}
      onStop={() => capture.stopRecording()}
    />
  );
});
