import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';

import { ActionButton } from '../ActionBar';
import { useLocale, useStores } from '../appContext';

/** The Start and Stop that all live screens share. It belongs in an ActionBar. */
export const StartStopButton = observer(function StartStopButton() {
  const { microphone } = useStores();
  const { t } = useLocale();
  const startLabel = t(microphone.status === 'paused' ? 'common.resume' : 'common.start');
  return (
    <ActionButton
      isPrimary
      testID="start-stop"
      icon={microphone.isActive ? Square : Play}
      label={microphone.isActive ? t('common.stop') : startLabel}
      onPress={() => void (microphone.isActive ? microphone.stop() : microphone.start())}
    />
  );
});
