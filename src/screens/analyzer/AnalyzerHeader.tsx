import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/theme';
import { useStores } from '../../ui/appContext';
import { MeasurementBadges } from '../../ui/readouts/MeasurementBadges';
import { useWindowLayout } from '../../ui/useLayout';
import { InputButton } from './InputButton';
import { Readouts } from './Readouts';
import { SpectrogramLink } from './SpectrogramLink';

/** The status strip and the tiles. */
export const AnalyzerHeader = observer(function AnalyzerHeader() {
  const { isFullScreen } = useStores().plot;
  const { isWide } = useWindowLayout();
  if (isWide) {
    return (
      <View style={styles.wideHeader}>
        <Readouts />
        <View style={styles.statusColumn}>
          <InputButton />
          <MeasurementBadges />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.statusStrip}>
        <InputButton />
        <MeasurementBadges />
        {!isFullScreen && <SpectrogramLink />}
      </View>
      <Readouts />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  statusStrip: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  wideHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  statusColumn: { maxWidth: 170, alignItems: 'flex-end', marginVertical: -6 },
});
