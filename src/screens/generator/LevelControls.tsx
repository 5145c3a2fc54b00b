import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { getSettingRanges, isNoise } from '../../stores/generator/generatorSettings';
import { useLocale, useStores } from '../../ui/appContext';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { SettingField } from './SettingField';
import { formatLevel } from './signalLabels';

export const LevelControls = observer(function LevelControls() {
  const { generator } = useStores();
  const locale = useLocale();
  const { settings } = generator;
  const range = getSettingRanges(settings).levelDbfs;
  return (
    <View>
      <SettingField name="levelDbfs" />
      <Slider
        label={locale.t('generator.fields.levelDbfs')}
        valueText={formatLevel(settings.levelDbfs, locale)}
        isLabelHidden
        value={settings.levelDbfs}
        range={range}
        step={1}
        onChange={(levelDbfs) => generator.update({ levelDbfs })}
      />
      {isNoise(settings.waveform) && (
        <Text variant="label" color="muted">
          {locale.t('generator.noiseLimit', { level: formatLevel(range.max, locale) })}
        </Text>
      )}
    </View>
  );
});
