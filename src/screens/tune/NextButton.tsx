import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { observer } from 'mobx-react-lite';

import { findNextPosition } from '../../stores/tune/nextPosition';
import { useLocale, useStores } from '../../ui/appContext';
import { MainButton } from './FooterButtons';

/** Navigates to the job's next step, and is labelled with it. */
export const NextButton = observer(function NextButton() {
  const { job } = useStores().tune;
  const { t } = useLocale();
  const next = findNextPosition(job.values);

  function getDestinationName(): string {
    if (next.step === 'measure') return t(`tune.slots.${next.side}.${next.stage}`);
    return next.step === job.values.step
      ? t(`tune.sides.${next.side}`)
      : t(`tune.steps.${next.step}`);
  }

  return (
    <MainButton
      testID="tune-next"
      icon={ArrowRight}
      label={t('tune.next', { name: getDestinationName() })}
      onPress={() => job.update(next)}
    />
  );
});
