import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { describeRange } from '../../i18n/tune/describeJob';
import { parseRangeHz } from '../../storage/tuningJobFormat';
import { TUNING_RANGE_HZ } from '../../tuning/bandLevels';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { SheetRow } from './SheetRow';

const RangeSheet = observer(function RangeSheet() {
  const { job } = useStores().tune;
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const storedHz = job.values.rangeHz;
  const [min, setMin] = useState<number | null>(storedHz.min);
  const [max, setMax] = useState<number | null>(storedHz.max);
  const rangeHz = parseRangeHz({ min, max });

  function saveRange(): void {
    if (!rangeHz) return;
    closeSheet();
    job.update({ rangeHz });
  }

  const fieldProps = { unit: 'Hz', range: TUNING_RANGE_HZ };
  return (
    <Sheet
      title={t('tune.range.title')}
      hasUnsavedInput={min !== storedHz.min || max !== storedHz.max}
    >
      <NumberField {...fieldProps} label={t('tune.range.from')} value={min} onChange={setMin} />
      <NumberField {...fieldProps} label={t('tune.range.to')} value={max} onChange={setMax} />
      {!rangeHz && min !== null && max !== null && (
        <Text role="alert" variant="label" color="warning">
          {t('tune.range.notAscending')}
        </Text>
      )}
      <Button
        icon={Check}
        variant="primary"
        label={t('common.save')}
        disabled={!rangeHz}
        onPress={saveRange}
      />
      <Text variant="label" color="muted">
        {t('tune.range.hint')}
      </Text>
    </Sheet>
  );
});

export const RangeRow = observer(function RangeRow() {
  const { rangeHz } = useStores().tune.job.values;
  const locale = useLocale();
  return (
    <SheetRow
      testID="tune-range"
      label={locale.t('tune.range.title')}
      detail={describeRange(rangeHz, locale)}
      sheet={<RangeSheet />}
    />
  );
});
