import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ValueList } from './ValueList';

/** What the system really delivers, which may differ from what the app requested. */
export const InputSection = observer(function InputSection() {
  const { microphone, analysis } = useStores();
  const { t, formatCompact, formatNumber } = useLocale();
  const { captureInfo } = microphone;
  return (
    <Section title={t('settings.capture.title')}>
      {captureInfo ? (
        <ValueList
          entries={[
            {
              testID: 'input-name',
              label: t('settings.capture.device'),
              value: captureInfo.input.name || t('common.microphone'),
            },
            {
              testID: 'input-sample-rate',
              label: t('settings.capture.sampleRate'),
              value: `${formatCompact(captureInfo.sampleRateHz / 1000)} kHz`,
            },
            {
              testID: 'input-source',
              label: t('settings.capture.source'),
              value: captureInfo.source,
            },
            {
              testID: 'input-lost-samples',
              label: t('settings.capture.lostSamples'),
              value: formatNumber(analysis.readings.lostSampleCount, 0),
            },
          ]}
        />
      ) : (
        <Text>{t('settings.capture.empty')}</Text>
      )}
    </Section>
  );
});
