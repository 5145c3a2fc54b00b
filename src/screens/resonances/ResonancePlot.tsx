import Scan from 'lucide-react-native/icons/scan';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSpectrum } from '../../render/describeSpectrum';
import { useLocale, useStores } from '../../ui/appContext';
import { OverlayButton } from '../../ui/plot/OverlayButton';
import type { PlotHandlers } from '../../ui/plot/plotHandlers';
import { PlotView } from '../../ui/plot/PlotView';
import { usePlotSummary } from '../../ui/plot/usePlotSummary';

export const ResonancePlot = observer(function ResonancePlot() {
  const { spectrum, drawing } = useStores().resonances;
  const { t } = useLocale();
  const summary = usePlotSummary(spectrum, describeSpectrum);
  const handlers = useMemo<PlotHandlers>(
    () => ({ onTransform: (transform) => spectrum.viewport.applyTransform(transform) }),
    [spectrum],
  );
  return (
    <View style={styles.plot}>
      <PlotView testID="resonance-plot" drawing={drawing} handlers={handlers} summary={summary} />
      {spectrum.canFit && (
        <View style={styles.fitButton}>
          <OverlayButton icon={Scan} label={t('plot.fit')} onPress={() => spectrum.fitView()} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, minHeight: 120 },
  fitButton: { position: 'absolute', left: 40, bottom: 24 },
});
