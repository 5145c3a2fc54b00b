import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { DraftStepProps } from './DraftForm';

/** Asks what to do about a sensitivity that the file does not give. */
export function PlaceholderQuestion({ draft, onSave, onMatch }: DraftStepProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const sensitivity = formatNumber(draft.original.sensitivityDb, 1);

  function saveCurveOnly(): void {
    draft.removeSensitivity();
    onSave();
  }

  function savePlaceholder(): void {
    draft.acceptPlaceholder();
    onSave();
  }

  return (
    <>
      <Text color="muted">{t('calibration.question.message')}</Text>
      <ListRow
        icon={Crosshair}
        iconColor="accent"
        label={t('calibration.actions.match')}
        detail={t('calibration.question.matchDetail')}
        onPress={onMatch}
      />
      <ListRow
        icon={ChartSpline}
        iconColor="accent"
        label={t('calibration.actions.curveOnly')}
        detail={t('calibration.question.curveOnlyDetail')}
        onPress={saveCurveOnly}
      />
      <ListRow
        icon={Gauge}
        iconColor="accent"
        label={t('calibration.question.useValue', { sensitivity })}
        detail={t('calibration.question.useValueDetail')}
        onPress={savePlaceholder}
      />
    </>
  );
}
