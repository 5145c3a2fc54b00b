import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { SettingField } from './SettingField';

export const CutControls = observer(function CutControls() {
  const { generator } = useStores();
  const { t } = useLocale();
  const { settings } = generator;
  if (settings.waveform === 'sine') return null;
  return (
    <Section title={t('generator.cuts.title')}>
      <SwitchRow
        label={t('generator.cuts.low')}
        detail={t('generator.cuts.lowDetail')}
        isOn={settings.isLowCutOn}
        onChange={(isLowCutOn) => generator.update({ isLowCutOn })}
      />
      {settings.isLowCutOn && <SettingField name="lowCutHz" />}
      <SwitchRow
        label={t('generator.cuts.high')}
        isOn={settings.isHighCutOn}
        onChange={(isHighCutOn) => generator.update({ isHighCutOn })}
      />
      {settings.isHighCutOn && <SettingField name="highCutHz" />}
    </Section>
  );
});
