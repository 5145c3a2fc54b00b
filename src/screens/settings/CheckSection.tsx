import { observer } from 'mobx-react-lite';

import { EMPTY_VALUE } from '../../i18n/formatters';
import { CHECK_LIMIT_DB } from '../../measurement/levelCheck';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ValueList } from './ValueList';

const VERDICT_COLORS = { passed: 'accent', failed: 'warning', none: 'text' } as const;

export const CheckSection = observer(function CheckSection() {
  const { analysis } = useStores();
  const { t, formatSigned, formatCompact } = useLocale();
  const { verdict, reason, differenceDb } = analysis.readings.check;
  return (
    <Section title={t('settings.check.title')}>
      {analysis.hasCheckFailed && <Banner message={t('settings.check.hasFailed')} />}
      <ValueList
        entries={[
          {
            testID: 'check-verdict',
            label: t('settings.check.state'),
            value: t(`settings.check.verdict.${verdict}`),
            color: VERDICT_COLORS[verdict],
          },
          {
            testID: 'check-difference',
            label: t('settings.check.difference'),
            value: differenceDb === null ? EMPTY_VALUE : `${formatSigned(differenceDb, 2)} dB`,
          },
        ]}
      />
      {reason && <Banner tone="info" message={t(`settings.check.reason.${reason}`)} />}
      <Text>{t('settings.check.method', { limit: formatCompact(CHECK_LIMIT_DB) })}</Text>
      <Text>{t('settings.check.limits')}</Text>
    </Section>
  );
});
