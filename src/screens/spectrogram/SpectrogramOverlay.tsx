import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Scan from 'lucide-react-native/icons/scan';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { EmptyState } from '../../ui/EmptyState';
import { OverlayButton } from '../../ui/plot/OverlayButton';

const COLOR_KEY_CLEARANCE = 54;

/** The buttons and the hint that lie on top of the spectrogram. */
export const SpectrogramOverlay = observer(function SpectrogramOverlay() {
  const { spectrogram, microphone, platform } = useStores();
  const { t } = useLocale();
  const { axes } = spectrogram;
  const isEmpty =
    !spectrogram.hasContent && !microphone.isActive && platform.graphics.PictureView !== null;
  return (
    <>
      {isEmpty && (
        <View style={[StyleSheet.absoluteFill, styles.hint]}>
          <EmptyState icon={Rows3} message={t('spectrogram.beforeStart')} />
        </View>
      )}
      <View style={styles.buttons}>
        {axes.isAnchored && (
          <OverlayButton
            icon={ArrowDownToLine}
            label={t('spectrogram.latest')}
            onPress={() => axes.returnToLive()}
          />
        )}
        {axes.isMoved && (
          <OverlayButton icon={Scan} label={t('plot.fit')} onPress={() => spectrogram.fitView()} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xl, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    top: 0,
    right: COLOR_KEY_CLEARANCE,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
