import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';

import { SHAPE_RANGES, TARGET_KINDS, TARGET_OFFSET_RANGE_DB } from '../../storage/tuningJobFormat';
import { roundToStep } from '../../tuning/statistics';
import { TARGET_SHAPES } from '../../tuning/target';
import { useLocale, useStores } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { ListRow } from '../../ui/ListRow';
import { Slider } from '../../ui/Slider';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { CrossoverRow } from './CrossoverRow';
import { SheetRow } from './SheetRow';
import { Stepper } from './Stepper';

const OFFSET_STEP_DB = 0.5;

const ShapeControls = observer(function ShapeControls({ kind }: { kind: 'room' | 'car' }) {
  const { job } = useStores().tune;
  const { t, formatSigned } = useLocale();
  const shape = job.values.target[kind];
  const tiltText = t('tune.target.perOctave', { value: formatSigned(shape.tiltDbPerOctave, 1) });
  const sliders = [
    { name: 'bassDb', step: 0.5, valueText: `${formatSigned(shape.bassDb, 1)} dB` },
    { name: 'bassHz', step: 5, valueText: `${shape.bassHz} Hz` },
    { name: 'tiltDbPerOctave', step: 0.1, valueText: tiltText },
  ] as const;
  return (
    <>
      {sliders.map(({ name, step, valueText }) => (
        <Slider
          key={name}
          label={t(`tune.target.${name}`)}
          valueText={valueText}
          value={shape[name]}
          range={SHAPE_RANGES[name]}
          step={step}
          onChange={(value) =>
            job.updateSection('target', { [kind]: { ...shape, [name]: roundToStep(value, step) } })
          }
        />
      ))}
      {!compareShallow(shape, TARGET_SHAPES[kind]) && (
        <ListRow
          icon={RotateCcw}
          label={t('tune.restoreDefaults')}
          onPress={() => job.updateSection('target', { [kind]: TARGET_SHAPES[kind] })}
        />
      )}
    </>
  );
});

const AnchorRow = observer(function AnchorRow() {
  const { job, records, target } = useStores().tune;
  const { t } = useLocale();
  const { anchor } = job.values;
  if (!anchor) {
    return (
      <Text variant="label" color="muted">
        {t('tune.target.notAligned')}
      </Text>
    );
  }
  const options = job.filledSlots.map(({ record }) => ({
    value: record,
    label: records.getName(record),
  }));
  const sheet = (
    <ChoiceSheet
      label={t('tune.target.alignedTo')}
      options={options}
      value={
        options.find(({ value }) => value.measurement.createdAt === anchor.measurement.createdAt)
          ?.value ?? null
      }
      onSelect={(record) => target.alignTo(record)}
    />
  );
  return (
    <SheetRow label={t('tune.target.alignedTo')} detail={records.getName(anchor)} sheet={sheet} />
  );
});

export const TargetStep = observer(function TargetStep() {
  const { job, target, importer } = useStores().tune;
  const { t, formatSigned } = useLocale();
  const { kind, file, offsetDb, isShownOnAnalyzer } = job.values.target;
  return (
    <>
      <ChipGroup
        label={t('tune.steps.target')}
        options={TARGET_KINDS.map((value) => ({ value, label: t(`tune.target.kinds.${value}`) }))}
        value={kind}
        onSelect={(value) => void target.selectKind(value)}
      />
      {kind === 'file' && (
        <ListRow
          icon={FileUp}
          label={t('tune.target.import')}
          detail={file?.name}
          disabled={importer.isReading}
          onPress={() => void target.importFile()}
        />
      )}
      <Stepper
        label={t('common.readings.level')}
        valueText={`${formatSigned(offsetDb, 1)} dB`}
        value={offsetDb}
        range={TARGET_OFFSET_RANGE_DB}
        step={OFFSET_STEP_DB}
        onChange={(value) => job.updateSection('target', { offsetDb: value })}
      />
      {(kind === 'room' || kind === 'car') && <ShapeControls key={kind} kind={kind} />}
      <AnchorRow />
      <CrossoverRow name="highPass" />
      <CrossoverRow name="lowPass" />
      <SwitchRow
        label={t('tune.target.show')}
        detail={t('tune.target.showDetail')}
        isOn={isShownOnAnalyzer}
        onChange={(isOn) => target.setShownOnAnalyzer(isOn)}
      />
    </>
  );
});
