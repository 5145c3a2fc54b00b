import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale } from '../../ui/appContext';
import { HiddenHeading } from '../../ui/HiddenHeading';
import { navigateBack } from '../../ui/navigation';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { StartStopButton } from '../../ui/readouts/StartStopButton';
import { useWindowLayout } from '../../ui/useLayout';
import { WhileFocused } from '../../ui/WhileFocused';
import { CaptureButton } from '../capture/CaptureButton';
import { ExportButton } from '../export/ExportButton';
import { GeneratorButton } from '../generator/GeneratorButton';
import { SpectrogramHeader } from './SpectrogramHeader';
import { SpectrogramOverlay } from './SpectrogramOverlay';
import { SpectrogramPlot } from './SpectrogramPlot';

export function SpectrogramScreen(): ReactNode {
  const { t } = useLocale();
  const { isWide } = useWindowLayout();
  return (
    <WhileFocused>
      <View style={isWide ? styles.wideScreen : styles.fill}>
        <View style={styles.fill}>
          <HiddenHeading title={t('common.spectrogram')} />
          <SpectrogramHeader />
          <ScrollView style={styles.banner}>
            <MicrophoneBanner />
          </ScrollView>
          <View style={styles.plot}>
            <SpectrogramPlot />
            <SpectrogramOverlay />
          </View>
        </View>
        <ActionBar isVertical={isWide}>
          <ActionButton
            testID="spectrogram-close"
            icon={X}
            label={t('common.close')}
            onPress={navigateBack}
          />
          <GeneratorButton />
          <StartStopButton />
          <CaptureButton view="spectrogram" />
          <ExportButton view="spectrogram" />
        </ActionBar>
      </View>
    </WhileFocused>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideScreen: { flex: 1, flexDirection: 'row' },
  banner: { flexGrow: 0, marginHorizontal: SPACING.sm },
  plot: { flex: 1, minHeight: 140, marginTop: SPACING.xs },
});
