import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { BackHeader } from '../../ui/BackHeader';
import { ClipBadge, UnitBadge } from '../../ui/readouts/MeasurementBadges';

/** Omits the Analyzer's weighting, which does not apply to the fixed spectrum. */
export function ResonanceHeader(): ReactNode {
  const { t } = useLocale();
  return (
    <BackHeader title={t('tools.resonances.title')}>
      <UnitBadge />
      <ClipBadge />
    </BackHeader>
  );
}
