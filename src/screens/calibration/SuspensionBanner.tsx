import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Says why the active calibration is not applied, and offers to move it to the current input. */
export const SuspensionBanner = observer(function SuspensionBanner() {
  const { calibrations } = useStores();
  const { t } = useLocale();
  const { activeItem, currentInput, isSuspended } = calibrations;
  if (!activeItem || !isSuspended) return null;

  const fallbackName = t('common.microphone');
  const message = t('calibration.suspended.message', {
    input: activeItem.input?.name || fallbackName,
  });
  return (
    <Banner title={t('calibration.suspended.title')} message={message}>
      {currentInput && (
        <Button
          icon={ArrowRightLeft}
          label={t('calibration.suspended.move', { input: currentInput.name || fallbackName })}
          onPress={() => void calibrations.moveToCurrentInput()}
        />
      )}
    </Banner>
  );
});
