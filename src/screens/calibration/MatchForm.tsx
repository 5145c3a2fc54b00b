import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { CalibrationDraft } from '../../stores/calibration/calibrationDraft';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { getKnownLevel, KnownLevelFields, type KnownLevelFieldsProps } from './KnownLevelFields';

interface MatchFormProps extends KnownLevelFieldsProps {
  draft: CalibrationDraft;
  onBack: (() => void) | null;
}

export const MatchForm = observer(function MatchForm({
  draft,
  values,
  onChange,
  onBack,
}: MatchFormProps) {
  const { calibrations, microphone, inputs } = useStores();
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const { matcher } = calibrations;
  const knownLevel = getKnownLevel(values);
  const input = microphone.status === 'running' ? microphone.input : inputs.selectedDevice;
  useEffect(() => () => matcher.cancel(), [matcher]);

  async function matchLevel(): Promise<void> {
    if (knownLevel && (await calibrations.matchDraft(draft, knownLevel))) closeSheet();
  }

  if (matcher.isMeasuring || calibrations.isSaving) {
    return (
      <>
        <Text role="status">{t('calibration.match.measuring')}</Text>
        <ProgressBar label={t('calibration.match.measuring')} fraction={matcher.progress} />
        <Button icon={X} label={t('common.cancel')} onPress={() => matcher.cancel()} />
      </>
    );
  }
  return (
    <>
      <MicrophoneBanner />
      {matcher.failure && <Banner message={t(`calibration.match.failure.${matcher.failure}`)} />}
      <KnownLevelFields values={values} onChange={onChange} />
      {input?.name ? (
        <Text variant="label" color="muted">
          {t('calibration.match.input', { input: input.name })}
        </Text>
      ) : null}
      <Button
        testID="calibration-measure"
        icon={Crosshair}
        variant="primary"
        label={t('calibration.match.measure')}
        disabled={!knownLevel}
        onPress={() => void matchLevel()}
      />
      {onBack && <Button icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
    </>
  );
});
