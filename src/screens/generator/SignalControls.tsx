import { observer } from 'mobx-react-lite';

import { SWEEP_LAWS } from '../../dsp/signals/sweep';
import { WAVEFORMS } from '../../stores/generator/generatorSettings';
import { useLocale, useStores } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';
import { Section } from '../../ui/Section';
import { SettingField } from './SettingField';

/** The usual tones for setting amplifier gains, and concert pitch. */
const PRESET_FREQUENCIES_HZ = [40, 100, 440, 1000, 10000];

export const SignalControls = observer(function SignalControls() {
  const { generator } = useStores();
  const { t, formatNominalFrequency } = useLocale();
  const { settings } = generator;
  return (
    <Section title={t('generator.signal')}>
      <ChipGroup
        label={t('generator.signal')}
        options={WAVEFORMS.map((value) => ({ value, label: t(`generator.waveforms.${value}`) }))}
        value={settings.waveform}
        onSelect={(waveform) => generator.update({ waveform })}
      />
      {settings.waveform === 'sine' && (
        <>
          <SettingField name="frequencyHz" />
          <ChipGroup
            label={t('generator.presets')}
            options={PRESET_FREQUENCIES_HZ.map((value) => ({
              value,
              label: formatNominalFrequency(value),
            }))}
            value={settings.frequencyHz}
            onSelect={(frequencyHz) => generator.update({ frequencyHz })}
          />
        </>
      )}
      {settings.waveform === 'sweep' && (
        <>
          <SettingField name="sweepSeconds" />
          <ChipGroup
            label={t('generator.sweepLaw')}
            options={SWEEP_LAWS.map((value) => ({ value, label: t(`generator.laws.${value}`) }))}
            value={settings.sweepLaw}
            onSelect={(sweepLaw) => generator.update({ sweepLaw })}
          />
        </>
      )}
    </Section>
  );
});
