import Minimize from 'lucide-react-native/icons/minimize';
import Scan from 'lucide-react-native/icons/scan';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Badge } from '../../ui/Badge';
import { Legend } from '../../ui/plot/Legend';
import { OverlayButton } from '../../ui/plot/OverlayButton';
import { PlotHint } from '../../ui/plot/PlotHint';

const LostSamplesBadge = observer(function LostSamplesBadge() {
  const { lostSampleCount } = useStores().analysis.readings;
  const { t } = useLocale();
  if (lostSampleCount === 0) return null;
  return (
    <Badge
      tone="warning"
      testID="badge-lost"
      label={t('analyzer.lostSamples', { sampleCount: lostSampleCount })}
    />
  );
});

/** The legend, buttons and hints that lie on top of the plot. */
export const PlotOverlay = observer(function PlotOverlay() {
  const { plot, microphone, platform } = useStores();
  const { t } = useLocale();
  const isEmpty =
    plot.legend.length === 0 && !microphone.isActive && platform.graphics.PictureView !== null;
  return (
    <View style={styles.overlay}>
      <View style={styles.row}>
        {plot.canFit && (
          <OverlayButton icon={Scan} label={t('plot.fit')} onPress={() => plot.fitView()} />
        )}
        <Legend plot={plot} />
      </View>
      {isEmpty && <PlotHint message={t('plot.beforeStart')} />}
      <View style={styles.row}>
        <LostSamplesBadge />
        <View style={styles.spacer} />
        {plot.isFullScreen && (
          <OverlayButton
            icon={Minimize}
            label={t('plot.exitFullScreen')}
            onPress={() => plot.toggleFullScreen()}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 6,
    right: SPACING.md,
    bottom: 26,
    left: 40,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  spacer: { flexGrow: 1, pointerEvents: 'none' },
});
