import { observer } from 'mobx-react-lite';

import { TUNING_SIDES, type TuningSide } from '../../storage/tuningJobFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';

export const SideChips = observer(function SideChips() {
  const { job } = useStores().tune;
  const { t } = useLocale();
  return (
    <ChipGroup<TuningSide>
      label={t('tune.side')}
      options={TUNING_SIDES.map((value) => ({ value, label: t(`tune.sides.${value}`) }))}
      value={job.values.side}
      onSelect={(side) => job.selectSide(side)}
    />
  );
});
