import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { describeCrossover } from '../../i18n/tune/describeJob';
import { CROSSOVER_SLOPES, getCrossoverRangesHz, type Crossover } from '../../tuning/target';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { ChipSection } from './ChipSection';
import { SheetRow } from './SheetRow';

const DEFAULT_SLOPE = 24;

interface CrossoverProps {
  name: 'highPass' | 'lowPass';
}

const CrossoverSheet = observer(function CrossoverSheet({ name }: CrossoverProps) {
  const { job } = useStores().tune;
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const stored = job.values.target[name];
  const [frequencyHz, setFrequencyHz] = useState(stored?.frequencyHz ?? null);
  const [slopeDbPerOctave, setSlope] = useState(stored?.slopeDbPerOctave ?? DEFAULT_SLOPE);

  function saveCrossover(crossover: Crossover | null): void {
    closeSheet();
    job.updateSection('target', { [name]: crossover });
  }

  return (
    <Sheet
      title={t(`tune.target.${name}`)}
      hasUnsavedInput={frequencyHz !== (stored?.frequencyHz ?? null)}
    >
      <Text variant="label" color="muted">
        {t('tune.target.crossoverHint')}
      </Text>
      <NumberField
        label={t('tune.advice.frequency')}
        unit="Hz"
        range={getCrossoverRangesHz(job.values.target)[name]}
        value={frequencyHz}
        onChange={setFrequencyHz}
      />
      <ChipSection
        label={t('tune.target.slope')}
        options={CROSSOVER_SLOPES.map((value) => ({ value, label: String(value) }))}
        value={slopeDbPerOctave}
        onSelect={setSlope}
      />
      <Button
        icon={Check}
        variant="primary"
        label={t('common.save')}
        disabled={frequencyHz === null}
        onPress={() => frequencyHz !== null && saveCrossover({ frequencyHz, slopeDbPerOctave })}
      />
      {stored && (
        <Button icon={X} label={t('tune.target.switchOff')} onPress={() => saveCrossover(null)} />
      )}
    </Sheet>
  );
});

export const CrossoverRow = observer(function CrossoverRow({ name }: CrossoverProps) {
  const crossover = useStores().tune.job.values.target[name];
  const locale = useLocale();
  return (
    <SheetRow
      label={locale.t(`tune.target.${name}`)}
      detail={crossover ? describeCrossover(crossover, locale) : locale.t('tune.target.off')}
      sheet={<CrossoverSheet name={name} />}
    />
  );
});
