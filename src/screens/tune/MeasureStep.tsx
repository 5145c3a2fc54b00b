import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import { observer } from 'mobx-react-lite';

import type { MeasurementRecord } from '../../storage/tuningJobFormat';
import { findNextPosition } from '../../stores/tune/nextPosition';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { SaveReferenceSheet } from '../references/SaveReferenceSheet';
import { CompactButton, MainButton } from './FooterButtons';
import { NextButton } from './NextButton';
import { RecordSources } from './RecordSources';
import { SetupRow } from './SetupRow';
import { SideChips } from './SideChips';
import { StageCards } from './StageCards';

const RecordBanners = observer(function RecordBanners({ record }: { record: MeasurementRecord }) {
  const { records } = useStores().tune;
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const saveSheet = (
    <SaveReferenceSheet
      measurement={record.measurement}
      suggestedName={record.name}
      onSaved={(reference) => records.linkReference(record, reference)}
    />
  );
  return (
    <>
      {record.warnings.map((warning) => (
        <Banner
          key={warning}
          tone={warning === 'clipped' ? 'alert' : 'warning'}
          title={t(`tune.warnings.${warning}.title`)}
          message={t(`tune.warnings.${warning}.message`)}
        />
      ))}
      {records.isUnsaved(record) && (
        <Banner message={t('tune.measure.unsaved')}>
          <Button
            icon={Save}
            label={t('references.saveTitle')}
            onPress={() => openSheet(saveSheet)}
          />
        </Banner>
      )}
    </>
  );
});

export const MeasureStep = observer(function MeasureStep() {
  const { tune, generator, microphone } = useStores();
  const { t } = useLocale();
  const { selectedRecord: record, values } = tune.job;
  const { failure } = tune.measuring;
  const fadedCount = record?.measurement.fadedBands?.filter(Boolean).length ?? 0;
  const fadeCause = record?.measurement.input ? 'fadedByNoise' : 'fadedByFile';
  return (
    <>
      {!microphone.pauseReason && <MicrophoneBanner />}
      {failure && <Banner message={t(`tune.measure.${failure}`)} />}
      {record && <RecordBanners record={record} />}
      <SideChips />
      <StageCards />
      {fadedCount > 0 && (
        <Text variant="label" color="muted">
          {t(`tune.measure.${fadeCause}`, { bandCount: fadedCount })}
        </Text>
      )}
      {!record && values.stage === 'after' && (
        <Text variant="label" color="muted">
          {t('tune.measure.afterHint')}
        </Text>
      )}
      <SetupRow />
      {values.setup.noiseSource === 'phone' && generator.output.isBluetooth && (
        <Banner icon={Bluetooth} message={t('generator.warnings.bluetooth')} />
      )}
      <RecordSources />
    </>
  );
});

export const MeasureActions = observer(function MeasureActions() {
  const { job, measuring } = useStores().tune;
  const { t } = useLocale();
  const props = { testID: 'tune-measure', onPress: () => void measuring.startRun() };
  if (!job.selectedRecord) {
    return <MainButton {...props} icon={Mic} label={t(`tune.measure.start.${job.values.side}`)} />;
  }
  if (job.selectedRecord.warnings.length > 0) {
    return (
      <>
        <CompactButton
          icon={ArrowRight}
          label={t('tune.measure.keep')}
          onPress={() => job.update(findNextPosition(job.values))}
        />
        <MainButton {...props} icon={RotateCcw} label={t('tune.measure.measureAgain')} />
      </>
    );
  }
  return (
    <>
      <CompactButton {...props} icon={RotateCcw} label={t('tune.measure.repeat')} />
      <NextButton />
    </>
  );
});
