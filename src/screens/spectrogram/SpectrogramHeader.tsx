import Palette from 'lucide-react-native/icons/palette';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '../../storage/settingsFormat';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { OverlayButton } from '../../ui/plot/OverlayButton';
import { MeasurementBadges } from '../../ui/readouts/MeasurementBadges';
import { ReadoutRow, type ReadoutSizes } from '../../ui/readouts/ReadoutRow';
import { useSheet } from '../../ui/SheetHost';
import { useWindowLayout } from '../../ui/useLayout';
import { ColorSheet } from './ColorSheet';

/** Rows of tiles, with font sizes in points. */
const PORTRAIT_ROWS: Record<Settings['tileSize'], ReadoutSizes[]> = {
  m: [{ level: 32, peak: 32, note: 32 }],
  l: [{ level: 44, peak: 44 }, { note: 30 }],
  xl: [{ level: 64, peak: 64 }, { note: 44 }],
};
const WIDE_ROWS: Record<Settings['tileSize'], ReadoutSizes[]> = {
  m: [{ level: 32, peak: 32, note: 32 }],
  l: [{ level: 42, peak: 42, note: 34 }],
  xl: [{ level: 64, peak: 64, note: 40 }],
};

/** The badges, the colors button and the tiles. */
export const SpectrogramHeader = observer(function SpectrogramHeader() {
  const { tileSize } = useStores().settings.values;
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const { isWide, isExtraWide } = useWindowLayout();
  return (
    <View style={[styles.header, isExtraWide && styles.wideHeader]}>
      <View style={styles.statusStrip}>
        <MeasurementBadges />
        <OverlayButton
          testID="spectrogram-colors"
          icon={Palette}
          label={t('spectrogram.colors')}
          onPress={() => openSheet(<ColorSheet />)}
        />
      </View>
      <View style={isExtraWide && styles.fill}>
        {(isWide ? WIDE_ROWS : PORTRAIT_ROWS)[tileSize].map((sizes, index) => (
          <ReadoutRow key={index} sizes={sizes} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  wideHeader: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  statusStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  fill: { flex: 1 },
});
