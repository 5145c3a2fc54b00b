import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { describeFileProblem } from '../i18n/calibration/describeFileProblem';
import type { CurveImporter } from '../stores/calibration/curveImporter';
import { useLocale } from './appContext';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';

interface ImportStatusProps {
  importer: CurveImporter;
  refusalTitle: string;
}

/** The progress of an import, or why its file was refused. */
export const ImportStatus = observer(function ImportStatus({
  importer,
  refusalTitle,
}: ImportStatusProps) {
  const locale = useLocale();
  const { t } = locale;
  useEffect(() => () => importer.clearProblem(), [importer]);

  if (importer.progress !== null) {
    return <ProgressBar label={t('calibration.reading')} fraction={importer.progress} />;
  }
  if (!importer.problem) return null;
  return (
    <Banner
      title={refusalTitle}
      message={describeFileProblem(locale, importer.problem)}
      trailing={
        <IconButton icon={X} label={t('common.close')} onPress={() => importer.clearProblem()} />
      }
    />
  );
});
