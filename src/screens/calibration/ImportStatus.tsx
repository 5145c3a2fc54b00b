import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { describeFileProblem } from '../../i18n/calibration/describeFileProblem';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';

/** The progress of an import, or why its file was refused. */
export const ImportStatus = observer(function ImportStatus() {
  const { importer } = useStores().calibrations;
  const locale = useLocale();
  const { t } = locale;
  useEffect(() => () => importer.clearProblem(), [importer]);

  if (importer.progress !== null) {
    return <ProgressBar label={t('calibration.reading')} fraction={importer.progress} />;
  }
  if (!importer.problem) return null;
  return (
    <Banner
      title={t('calibration.problem.title')}
      message={describeFileProblem(locale, importer.problem)}
      trailing={
        <IconButton icon={X} label={t('common.close')} onPress={() => importer.clearProblem()} />
      }
    />
  );
});
