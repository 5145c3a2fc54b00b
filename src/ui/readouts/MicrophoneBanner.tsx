import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../appContext';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Says why the microphone is not running: denied, missing, busy or paused. Otherwise empty. */
export const MicrophoneBanner = observer(function MicrophoneBanner() {
  const { inputs, microphone, platform } = useStores();
  const { t } = useLocale();
  const { openSystemSettings } = platform.device;
  const { startFailure, pauseReason } = microphone;

  if (microphone.status === 'running') return null;
  if (inputs.permission === 'denied') {
    const message = t(openSystemSettings ? 'analyzer.denied.phone' : 'analyzer.denied.browser');
    return (
      <Banner
        testID="permission-banner"
        icon={MicOff}
        title={t('analyzer.denied.title')}
        message={message}
      >
        {openSystemSettings && (
          <Button
            icon={Settings}
            label={t('analyzer.denied.openSettings')}
            onPress={() => void openSystemSettings()}
          />
        )}
      </Banner>
    );
  }
  if (startFailure) {
    return (
      <Banner
        icon={MicOff}
        title={t(`analyzer.failure.${startFailure}.title`)}
        message={t(`analyzer.failure.${startFailure}.message`)}
      />
    );
  }
  if (pauseReason) {
    return (
      <Banner
        icon={Pause}
        title={t('analyzer.paused.title')}
        message={t(`analyzer.paused.${pauseReason}`)}
      />
    );
  }
  return null;
});
