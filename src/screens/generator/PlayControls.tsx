import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { formatSignalName } from './signalLabels';

/** Play and Stop, with the safety warnings beside them so that these cannot scroll out of view. */
export const PlayControls = observer(function PlayControls() {
  const { generator } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { isActive, buildProgress } = generator;
  const actionLabel = t(isActive ? 'common.stop' : 'generator.play');
  return (
    <>
      {generator.isLevelHigh && <Banner message={t('generator.warnings.highLevel')} />}
      {generator.isSineBelowLowCut && <Banner message={t('generator.warnings.belowLowCut')} />}
      {buildProgress !== null && (
        <ProgressBar label={t('generator.preparing')} fraction={buildProgress} />
      )}
      <Button
        testID="generator-play"
        variant="primary"
        icon={isActive ? Square : Play}
        label={`${actionLabel} · ${formatSignalName(generator.settings, locale)}`}
        disabled={!isActive && !generator.drafts.isValid}
        onPress={() => generator.togglePlayback()}
      />
    </>
  );
});
