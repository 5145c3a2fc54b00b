import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { LIMIT_RANGE_DB, NEAR_LIMIT_DB } from '../../measurement/levelMonitor/limit';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';

export const LimitSheet = observer(function LimitSheet() {
  const { settings, canUseLimit } = useStores().levelMonitor;
  const { limitDb, windowMinutes } = settings.values;
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const [draftDb, setDraftDb] = useState(limitDb);

  function saveLimit(newLimitDb: number | null): void {
    settings.update({ limitDb: newLimitDb });
    closeSheet();
  }

  function openCalibration(): void {
    closeSheet();
    router.navigate('/calibration');
  }

  if (!canUseLimit) {
    return (
      <Sheet title={t('levelMonitor.calibrate.title')}>
        <Text color="muted">{t('levelMonitor.calibrate.explanation')}</Text>
        <Button
          icon={Mic}
          variant="primary"
          label={t('tools.calibration.title')}
          onPress={openCalibration}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('levelMonitor.limit.title')} hasUnsavedInput={draftDb !== limitDb}>
      <NumberField
        testID="monitor-limit-field"
        label={t('levelMonitor.limit.field', { minutes: windowMinutes })}
        unit="dB"
        range={LIMIT_RANGE_DB}
        value={limitDb}
        onChange={setDraftDb}
      />
      <Text variant="label" color="muted">
        {t('levelMonitor.limit.hint', { margin: NEAR_LIMIT_DB })}
      </Text>
      <Button
        testID="monitor-limit-save"
        icon={Check}
        variant="primary"
        label={t('common.save')}
        disabled={draftDb === null}
        onPress={() => saveLimit(draftDb)}
      />
      {limitDb !== null && (
        <Button icon={X} label={t('levelMonitor.limit.remove')} onPress={() => saveLimit(null)} />
      )}
    </Sheet>
  );
});
