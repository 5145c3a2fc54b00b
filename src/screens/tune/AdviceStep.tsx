import Share from 'lucide-react-native/icons/share';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import type { Advice } from '../../tuning/advice/advice';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { AdviceTable } from './AdviceTable';
import { EqualizerRow } from './EqualizerRow';
import { Figures } from './Figures';
import { CompactButton, MainButton } from './FooterButtons';
import { NextButton } from './NextButton';
import { RangeRow } from './RangeRow';
import { SideChips } from './SideChips';

const AdviceResult = observer(function AdviceResult({ advice }: { advice: Advice }) {
  const { deviationsDb } = useStores().tune.advice;
  const { t, formatNumber, formatSigned } = useLocale();
  const hasFilters = advice.filters.some(({ gainDb }) => gainDb !== 0);
  return (
    <>
      <Figures
        figures={[
          {
            id: 'deviation',
            label: t('tune.advice.deviation'),
            value: formatNumber(deviationsDb.before, 1),
          },
          {
            id: 'predicted',
            label: t('tune.curves.predicted'),
            value: formatNumber(deviationsDb.predicted, 1),
          },
          {
            id: 'channel-gain',
            label: t('tune.advice.channelGain'),
            value: formatSigned(advice.channelGainDb, 1),
          },
        ]}
      />
      {hasFilters ? (
        <AdviceTable advice={advice} />
      ) : (
        <Banner tone="info" message={t('tune.advice.noFilters')} />
      )}
      {advice.channelGainDb > 0 && (
        <Text variant="label" color="muted">
          {t('tune.advice.headroom')}
        </Text>
      )}
    </>
  );
});

export const AdviceStep = observer(function AdviceStep() {
  const { job, advice } = useStores().tune;
  const { t } = useLocale();
  const result = job.selectedChannel.advice;
  return (
    <>
      <SideChips />
      {advice.problem === 'tooFewBands' && <Banner message={t('tune.range.tooFewBands')} />}
      {result && !advice.isCurrent && <Banner message={t('tune.advice.outdated')} />}
      {result && <AdviceResult advice={result} />}
      <RangeRow />
      <EqualizerRow />
      {advice.includesMicrophoneResponse && (
        <Banner tone="info" message={t('tune.advice.uncorrected')} />
      )}
      {advice.isShapeOnly && <Banner tone="info" message={t('tune.advice.shapeOnly')} />}
    </>
  );
});

export const AdviceActions = observer(function AdviceActions() {
  const { advice } = useStores().tune;
  const { t } = useLocale();
  if (advice.progress !== null) {
    return (
      <View style={styles.progress}>
        <Text variant="label" color="muted">
          {t('tune.advice.calculating')}
        </Text>
        <ProgressBar label={t('tune.advice.calculating')} fraction={advice.progress} />
      </View>
    );
  }
  if (advice.problem === 'notMeasured') return <NextButton />;
  if (!advice.isCurrent) {
    return (
      <MainButton
        testID="tune-calculate"
        icon={SlidersVertical}
        label={t('tune.advice.calculate')}
        disabled={advice.problem !== null}
        onPress={() => void advice.calculateAdvice()}
      />
    );
  }
  return (
    <>
      <CompactButton
        testID="tune-share"
        icon={Share}
        label={t('tune.advice.share')}
        onPress={() => void advice.shareAdvice()}
      />
      <NextButton />
    </>
  );
});

const styles = StyleSheet.create({
  progress: { flex: 1, minHeight: 48, justifyContent: 'center', gap: SPACING.xs },
});
