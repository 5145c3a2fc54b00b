import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { LIMIT_RANGES } from '../../storage/tuningJobFormat';
import { SPACING } from '../../theme/theme';
import { DEFAULT_LIMITS, EQUALIZER_KINDS, FILTER_COUNT_RANGE } from '../../tuning/advice/equalizer';
import { roundToStep } from '../../tuning/statistics';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/Slider';
import { SheetRow } from './SheetRow';
import { Stepper } from './Stepper';

/** The gain limits are multiples of a fader's step, so that rounding cannot pass them. */
const GAIN_SLIDERS = [
  { name: 'maxBoostDb', step: 0.5, unit: ' dB' },
  { name: 'maxCutDb', step: 1, unit: ' dB' },
  { name: 'maxLevelDropDb', step: 0.5, unit: ' dB' },
] as const;
const Q_SLIDERS = [
  { name: 'minQ', step: 0.1, unit: '' },
  { name: 'maxQ', step: 0.5, unit: '' },
] as const;

const EqualizerSheet = observer(function EqualizerSheet() {
  const { job } = useStores().tune;
  const { t, formatCompact } = useLocale();
  const { kind, filterCount, limits } = job.values.equalizer;
  const sliders = kind === 'parametric' ? [...GAIN_SLIDERS, ...Q_SLIDERS] : GAIN_SLIDERS;
  return (
    <Sheet title={t('tune.advice.equalizer')}>
      <ChipGroup
        label={t('tune.advice.equalizer')}
        options={EQUALIZER_KINDS.map((value) => ({
          value,
          label: t(`tune.advice.kinds.${value}`),
        }))}
        value={kind}
        onSelect={(value) => job.updateSection('equalizer', { kind: value })}
      />
      {kind === 'parametric' && (
        <View style={styles.stepper}>
          <Stepper
            label={t('tune.advice.filters')}
            valueText={String(filterCount)}
            value={filterCount}
            range={FILTER_COUNT_RANGE}
            step={1}
            onChange={(value) => job.updateSection('equalizer', { filterCount: value })}
          />
        </View>
      )}
      <View>
        {sliders.map(({ name, step, unit }) => (
          <Slider
            key={name}
            label={t(`tune.advice.limits.${name}`)}
            valueText={formatCompact(limits[name]) + unit}
            value={limits[name]}
            range={LIMIT_RANGES[name]}
            step={step}
            onChange={(value) =>
              job.updateSection('equalizer', {
                limits: { ...limits, [name]: roundToStep(value, step) },
              })
            }
          />
        ))}
      </View>
      <Button
        icon={RotateCcw}
        label={t('tune.restoreDefaults')}
        disabled={compareShallow(limits, DEFAULT_LIMITS)}
        onPress={() => job.updateSection('equalizer', { limits: DEFAULT_LIMITS })}
      />
    </Sheet>
  );
});

export const EqualizerRow = observer(function EqualizerRow() {
  const { kind, filterCount, limits } = useStores().tune.job.values.equalizer;
  const { t, formatCompact } = useLocale();
  const kindText = t(`tune.advice.kinds.${kind}`);
  const gainText = `${formatCompact(-limits.maxCutDb)}…+${formatCompact(limits.maxBoostDb)}\u00a0dB`;
  return (
    <SheetRow
      testID="tune-equalizer"
      label={t('tune.advice.equalizer')}
      detail={`${kind === 'parametric' ? `${kindText} ×\u00a0${filterCount}` : kindText} · ${gainText}`}
      sheet={<EqualizerSheet />}
    />
  );
});

const styles = StyleSheet.create({
  stepper: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
