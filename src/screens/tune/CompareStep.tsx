import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';

import { EMPTY_VALUE } from '../../i18n/formatters';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { Text } from '../../ui/Text';
import { describeReference } from '../references/describeReference';
import { Figures } from './Figures';
import { NoiseButton } from './NoiseButton';
import { RangeRow } from './RangeRow';
import { SheetRow } from './SheetRow';

const DeviationFigures = observer(function DeviationFigures() {
  const { result } = useStores().tune.comparison;
  const { t, formatNumber, formatSigned } = useLocale();
  const deviation = result?.deviation;
  const offsetText =
    deviation && !result.isShapeOnly ? formatSigned(deviation.meanDb, 1) : EMPTY_VALUE;
  return (
    <>
      <Figures
        figures={[
          {
            id: 'deviation',
            label: t('tune.compare.deviation'),
            value: formatNumber(deviation?.rmsDb ?? null, 1),
          },
          { id: 'offset', label: t('tune.compare.offset'), value: offsetText },
        ]}
      />
      {result && (!deviation || result.isShapeOnly) && (
        <Text variant="label" color="muted">
          {t(deviation ? 'tune.compare.shapeOnly' : 'tune.range.tooFewBands')}
        </Text>
      )}
    </>
  );
});

const SourceRow = observer(function SourceRow({ operand }: { operand: 'first' | 'second' }) {
  const { comparison } = useStores().tune;
  const locale = useLocale();
  const { selectedSources, sources } = comparison;
  const selectedIds = { first: selectedSources.first.id, second: selectedSources.second.id };
  const title = locale.t(`tune.compare.${operand}`);
  const sheet = (
    <ChoiceSheet
      label={title}
      options={sources.map(({ id, label, measurement }) => ({
        value: id,
        label,
        detail: measurement && describeReference(measurement, locale),
      }))}
      value={selectedIds[operand]}
      onSelect={(id) => comparison.selectSources({ ...selectedIds, [operand]: id })}
    />
  );
  return (
    <SheetRow
      testID={`tune-${operand}`}
      label={title}
      detail={selectedSources[operand].label}
      sheet={sheet}
    />
  );
});

const LiveControls = observer(function LiveControls() {
  const { microphone } = useStores();
  const { t } = useLocale();
  const startLabel = t(microphone.status === 'paused' ? 'common.resume' : 'common.start');
  return (
    <>
      <MicrophoneBanner />
      <Button
        icon={microphone.isActive ? Square : Play}
        label={microphone.isActive ? t('common.stop') : startLabel}
        onPress={() => void (microphone.isActive ? microphone.stop() : microphone.start())}
      />
      <NoiseButton />
    </>
  );
});

export const CompareStep = observer(function CompareStep() {
  const { comparison } = useStores().tune;
  const { t } = useLocale();
  return (
    <>
      <DeviationFigures />
      <ChipGroup
        label={t('tune.steps.compare')}
        options={comparison.presets.map((value) => ({ value, label: value.label }))}
        value={comparison.selectedPreset}
        onSelect={(preset) => comparison.selectSources(preset)}
      />
      {comparison.isLive && <LiveControls />}
      <SourceRow operand="first" />
      <SourceRow operand="second" />
      <RangeRow />
    </>
  );
});
