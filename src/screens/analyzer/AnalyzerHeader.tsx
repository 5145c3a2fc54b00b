import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/theme';
import { useStores } from '../../ui/appContext';
import { MeasurementBadges } from '../../ui/readouts/MeasurementBadges';
import { COMPACT_FONT_SCALE } from '../../ui/Text';
import { useMeasuredSize, useWindowLayout } from '../../ui/useLayout';
import { InputButton } from './InputButton';
import { Readouts } from './Readouts';
import { MAX_LINK_WIDTH, SpectrogramLink } from './SpectrogramLink';

/** The strip's padding and gaps, and the input button at its narrowest. */
const RESERVED_WIDTH = 2 * SPACING.md + 2 * SPACING.sm + MIN_TOUCH_SIZE;
/** Share of the window that the input's name may take from the tiles beside it. */
const INPUT_WIDTH_SHARE = 0.16;

/** When the badges need more room, the input's name gives way first, then the link's label. */
const StatusStrip = observer(function StatusStrip() {
  const { isFullScreen } = useStores().plot;
  const { width, fontScale } = useWindowLayout();
  const [badgesSize, handleBadgesLayout] = useMeasuredSize();
  const freeWidth = width - RESERVED_WIDTH - (badgesSize?.width ?? 0);
  const linkWidth = MAX_LINK_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <View style={styles.statusStrip}>
      <InputButton />
      <View onLayout={handleBadgesLayout}>
        <MeasurementBadges />
      </View>
      {!isFullScreen && <SpectrogramLink isLabelHidden={freeWidth < linkWidth} />}
    </View>
  );
});

/** The status strip and the tiles. */
export function AnalyzerHeader(): ReactNode {
  const { width, isExtraWide } = useWindowLayout();
  if (isExtraWide) {
    return (
      <View style={styles.wideHeader}>
        <View style={styles.fill}>
          <Readouts />
        </View>
        <View style={styles.statusColumn}>
          <View style={{ maxWidth: INPUT_WIDTH_SHARE * width }}>
            <InputButton />
          </View>
          <MeasurementBadges />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <StatusStrip />
      <Readouts />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  statusStrip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wideHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  fill: { flex: 1, paddingTop: SPACING.xs },
  statusColumn: { alignItems: 'flex-end', marginVertical: -6 },
});
