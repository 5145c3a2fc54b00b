import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { COLOR_MAPS } from '../../storage/settingsFormat';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/Slider';
import { SwitchRow } from '../../ui/SwitchRow';

export const ColorSheet = observer(function ColorSheet() {
  const { spectrogram, settings, analysis } = useStores();
  const { t, formatNumber } = useLocale();
  const { colorRange } = spectrogram;
  const { rangeDb, limitsDb } = colorRange;
  const formatLevel = (levelDb: number): string => `${formatNumber(levelDb, 0)} ${analysis.unit}`;
  return (
    <Sheet title={t('spectrogram.colors')} hasScrim={false}>
      <ChipGroup
        label={t('settings.colorMap.title')}
        options={COLOR_MAPS.map((value) => ({ value, label: t(`settings.colorMap.${value}`) }))}
        value={settings.values.colorMap}
        onSelect={(colorMap) => settings.update({ colorMap })}
      />
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('spectrogram.automatic')}
          isOn={colorRange.isAutomatic}
          onChange={(isOn) => colorRange.setAutomatic(isOn)}
        />
      </View>
      <View>
        <Slider
          label={t('spectrogram.brightest')}
          valueText={formatLevel(rangeDb.max)}
          value={rangeDb.max}
          range={limitsDb}
          step={1}
          onChange={(levelDb) => colorRange.setMaxDb(levelDb)}
        />
        <Slider
          label={t('spectrogram.darkest')}
          valueText={formatLevel(rangeDb.min)}
          value={rangeDb.min}
          range={limitsDb}
          step={1}
          onChange={(levelDb) => colorRange.setMinDb(levelDb)}
        />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({ switchRow: { marginHorizontal: -SPACING.md } });
