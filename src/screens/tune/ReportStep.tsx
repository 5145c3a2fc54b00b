import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';

import { MAX_REPORT_LENGTHS, TUNING_STAGES } from '../../storage/tuningJobFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { Figures } from './Figures';
import { MainButton } from './FooterButtons';
import { NextButton } from './NextButton';

const FIELD_NAMES = ['shop', 'customer', 'notes'] as const;

const ReportSummary = observer(function ReportSummary() {
  const { channels } = useStores().tune.report;
  const { t, formatNumber } = useLocale();
  if (channels.length === 0) return <Banner tone="info" message={t('tune.report.empty')} />;
  return (
    <Section title={t('tune.deviationFromTarget')}>
      {channels.map(({ side, deviationsDb }) => (
        <Figures
          key={side}
          figures={TUNING_STAGES.map((stage) => ({
            id: `${side}-${stage}`,
            label: t(`tune.slots.${side}.${stage}`),
            value: formatNumber(deviationsDb[stage], 1),
          }))}
        />
      ))}
    </Section>
  );
});

export const ReportStep = observer(function ReportStep() {
  const { job } = useStores().tune;
  const { t } = useLocale();
  return (
    <>
      <ReportSummary />
      {FIELD_NAMES.map((name) => {
        const text = job.values.report[name];
        const maxLength = MAX_REPORT_LENGTHS[name];
        return (
          <TextField
            key={name}
            label={t(`tune.report.${name}`)}
            value={text}
            multiline={name === 'notes'}
            maxLength={maxLength}
            error={text.length >= maxLength ? t('tune.report.lengthLimit', { maxLength }) : null}
            onChangeText={(newText) => job.updateSection('report', { [name]: newText })}
          />
        );
      })}
    </>
  );
});

export const ReportActions = observer(function ReportActions() {
  const { report } = useStores().tune;
  const { t } = useLocale();
  if (report.channels.length === 0) return <NextButton />;
  return (
    <MainButton
      testID="tune-print"
      icon={FileText}
      label={t(report.isPrinting ? 'tune.report.creating' : 'tune.report.create')}
      disabled={report.isPrinting}
      onPress={() => void report.printReport()}
    />
  );
});
