import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAveragingSeconds } from '../../measurement/powerAverage';
import { AVERAGINGS, MODES, WEIGHTINGS } from '../../measurement/settings';
import { SCALES, type Settings } from '../../storage/settingsFormat';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Chip } from '../../ui/Chip';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import type { ChoiceProps, Option } from '../../ui/RadioList';
import { useSheet } from '../../ui/SheetHost';

function ChoiceChip<Value>({ text, ...choice }: ChoiceProps<Value> & { text: string }): ReactNode {
  const { openSheet } = useSheet();
  return (
    <Chip
      label={text}
      aria-label={`${choice.label}: ${text}`}
      onPress={() => openSheet(<ChoiceSheet {...choice} />)}
    />
  );
}

const AveragingChip = observer(function AveragingChip() {
  const { settings, analysis } = useStores();
  const { t, formatNumber } = useLocale();
  const { averaging } = settings.values;

  function createOption(value: Settings['averaging']): Option<Settings['averaging']> {
    if (value === 'off') return { value, label: t('analyzer.averaging.off') };
    const seconds = getAveragingSeconds(
      { ...settings.engineSettings, averaging: value },
      analysis.sampleRateHz,
    );
    return {
      value,
      label: value === 'expSlow' ? t('analyzer.averaging.expSlow') : value,
      detail: t('analyzer.averaging.seconds', {
        seconds: formatNumber(seconds, seconds < 0.5 ? 2 : 1),
      }),
    };
  }

  const isLinear = averaging !== 'off' && averaging !== 'expSlow';
  return (
    <ChoiceChip
      label={t('analyzer.averaging.title')}
      text={
        isLinear
          ? t('analyzer.averaging.chip', { value: averaging })
          : t(`analyzer.averaging.${averaging}Chip`)
      }
      options={AVERAGINGS.map(createOption)}
      value={averaging}
      onSelect={(value) => settings.update({ averaging: value })}
    />
  );
});

/** Mode, scale, weighting, averaging, hold and reset. */
export const ViewChips = observer(function ViewChips() {
  const { settings, analysis } = useStores();
  const { t } = useLocale();
  const { mode, scale, weighting, peakHold } = settings.values;
  return (
    <View style={styles.row}>
      <ChoiceChip
        label={t('analyzer.mode.title')}
        text={t(`common.modes.${mode}`)}
        options={MODES.map((value) => ({
          value,
          label: t(`common.modes.${value}`),
          detail: t(`analyzer.mode.${value}`),
        }))}
        value={mode}
        onSelect={(value) => settings.update({ mode: value })}
      />
      <ChoiceChip
        label={t('analyzer.scale.title')}
        text={t(`analyzer.scale.${scale}`)}
        options={SCALES.map((value) => ({
          value,
          label: t(`analyzer.scale.${value}`),
          detail: t(`analyzer.scale.${value}Detail`),
        }))}
        value={scale}
        onSelect={(value) => settings.update({ scale: value })}
      />
      <ChoiceChip
        label={t('analyzer.weighting.title')}
        text={weighting}
        options={WEIGHTINGS.map((value) => ({
          value,
          label: value,
          detail: t(`analyzer.weighting.${value}`),
        }))}
        value={weighting}
        onSelect={(value) => settings.update({ weighting: value })}
      />
      <AveragingChip />
      <Chip
        role="switch"
        aria-checked={peakHold}
        isSelected={peakHold}
        testID="peak-hold"
        label={t('plot.hold')}
        onPress={() => settings.update({ peakHold: !peakHold })}
      />
      <Chip testID="reset" label={t('analyzer.reset')} onPress={() => analysis.reset()} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
