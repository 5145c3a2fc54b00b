import Minimize from 'lucide-react-native/icons/minimize';
import Scan from 'lucide-react-native/icons/scan';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { describeSpectrum } from '../../render/describeSpectrum';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Legend } from '../../ui/plot/Legend';
import { OverlayButton } from '../../ui/plot/OverlayButton';
import type { PlotHandlers } from '../../ui/plot/plotHandlers';
import { PlotHint } from '../../ui/plot/PlotHint';
import { PlotView } from '../../ui/plot/PlotView';
import { usePlotSummary } from '../../ui/plot/usePlotSummary';

const TunePlotOverlay = observer(function TunePlotOverlay() {
  const { tune, platform } = useStores();
  const { t } = useLocale();
  const { plot, job, measuring } = tune;
  const { step } = job.values;
  const isEmpty =
    plot.legend.length === 0 && !measuring.isRunning && platform.graphics.PictureView !== null;
  return (
    <View style={styles.overlay}>
      <View style={styles.topRow}>
        {plot.isMoved && (
          <OverlayButton icon={Scan} label={t('plot.fit')} onPress={() => plot.resetView()} />
        )}
        <Legend plot={plot} />
      </View>
      {plot.isFullScreen && (
        <OverlayButton
          icon={Minimize}
          label={t('plot.exitFullScreen')}
          onPress={() => plot.toggleFullScreen()}
          style={styles.exitButton}
        />
      )}
      {isEmpty && step !== 'target' && step !== 'report' && (
        <PlotHint message={t(`tune.${step}.empty`)} />
      )}
    </View>
  );
});

export function TunePlot({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { plot } = useStores().tune;
  const summary = usePlotSummary(plot, describeSpectrum);
  const handlers = useMemo<PlotHandlers>(
    () => ({
      onTransform: (transform) => plot.applyTransform(transform),
      onTap: ({ x }) => plot.toggleCursorAt(x),
      onDoubleTap: () => plot.toggleFullScreen(),
    }),
    [plot],
  );
  return (
    <View style={style}>
      <PlotView testID="tune-plot" drawing={plot.drawing} handlers={handlers} summary={summary} />
      <TunePlotOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: SPACING.sm,
    bottom: SPACING.lg,
    left: 38,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  topRow: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  exitButton: { position: 'absolute', right: 0, bottom: SPACING.sm },
});
