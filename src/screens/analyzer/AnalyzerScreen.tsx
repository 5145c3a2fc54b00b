import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { HiddenHeading } from '../../ui/HiddenHeading';
import { useFullScreenBackButton } from '../../ui/plot/useFullScreenBackButton';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { useWindowLayout } from '../../ui/useLayout';
import { AnalyzerActions } from './AnalyzerActions';
import { AnalyzerHeader } from './AnalyzerHeader';
import { AnalyzerPlot } from './AnalyzerPlot';
import { PlotOverlay } from './PlotOverlay';
import { SpectrogramLink } from './SpectrogramLink';
import { ViewChips } from './ViewChips';

export const AnalyzerScreen = observer(function AnalyzerScreen() {
  const { plot } = useStores();
  const { isFullScreen } = plot;
  const { t } = useLocale();
  const { isWide, isExtraWide, isShort } = useWindowLayout();
  useFullScreenBackButton(plot);
  return (
    <View style={[styles.fill, isWide && styles.wide]}>
      <View style={styles.fill}>
        <HiddenHeading title={t('common.tabs.index')} />
        <AnalyzerHeader />
        <ScrollView style={styles.banner}>
          <MicrophoneBanner />
        </ScrollView>
        <View style={styles.plot}>
          <AnalyzerPlot />
          <PlotOverlay />
        </View>
        {!isFullScreen && !isShort && (
          <View style={styles.chips}>
            <View style={styles.fill}>
              <ViewChips />
            </View>
            {isExtraWide && <SpectrogramLink />}
          </View>
        )}
      </View>
      {!isFullScreen && <AnalyzerActions />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  banner: { flexGrow: 0, marginHorizontal: SPACING.sm },
  plot: { flex: 1, minHeight: 96 },
  chips: {
    flexDirection: 'row',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
