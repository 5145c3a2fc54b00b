import Timer from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';

import type { Locale } from '../../i18n/locale';
import { NOISE_SOURCES } from '../../measurement/timedAverage';
import { DURATIONS_SECONDS, TUNING_MODES } from '../../storage/tuningJobFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { InputButton } from '../analyzer/InputButton';
import { CutControls } from '../generator/CutControls';
import { LevelControls } from '../generator/LevelControls';
import { formatLevel } from '../generator/signalLabels';
import { ChipSection } from './ChipSection';
import { NoiseButton } from './NoiseButton';
import { SheetRow } from './SheetRow';

function describeDuration(durationSeconds: number | null, { t }: Locale): string {
  return durationSeconds === null
    ? t('tune.setup.untilStopped')
    : t('tune.setup.seconds', { value: durationSeconds });
}

const SetupSheet = observer(function SetupSheet() {
  const { job } = useStores().tune;
  const locale = useLocale();
  const { t } = locale;
  const { setup } = job.values;
  return (
    <Sheet title={t('tune.setup.title')}>
      <InputButton />
      <ChipSection
        label={t('tune.setup.duration')}
        options={[...DURATIONS_SECONDS, null].map((value) => ({
          value,
          label: describeDuration(value, locale),
        }))}
        value={setup.durationSeconds}
        onSelect={(durationSeconds) => job.updateSection('setup', { durationSeconds })}
      />
      <ChipSection
        label={t('tune.setup.resolution')}
        options={TUNING_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
        value={setup.mode}
        onSelect={(mode) => job.updateSection('setup', { mode })}
      />
      <ChipSection
        label={t('generator.signalNames.pink')}
        options={NOISE_SOURCES.map((value) => ({ value, label: t(`tune.setup.sources.${value}`) }))}
        value={setup.noiseSource}
        onSelect={(noiseSource) => job.updateSection('setup', { noiseSource })}
      />
      {setup.noiseSource === 'phone' ? (
        <>
          <LevelControls />
          <CutControls />
          <NoiseButton />
        </>
      ) : (
        <Text variant="label" color="muted">
          {t('tune.setup.externalHint')}
        </Text>
      )}
    </Sheet>
  );
});

export const SetupRow = observer(function SetupRow() {
  const { tune, generator } = useStores();
  const { durationSeconds, mode, noiseSource } = tune.job.values.setup;
  const locale = useLocale();
  const { t } = locale;
  const detail = [
    describeDuration(durationSeconds, locale),
    t(`common.modes.${mode}`),
    t(`tune.setup.sources.${noiseSource}`),
    ...(noiseSource === 'phone' ? [formatLevel(generator.settings.levelDbfs, locale)] : []),
  ]
    .map((text) => text.replace(/ /g, '\u00a0'))
    .join(' · ');
  return (
    <SheetRow
      testID="tune-setup"
      icon={Timer}
      label={t('tune.setup.title')}
      detail={detail}
      sheet={<SetupSheet />}
    />
  );
});
