import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '../../storage/settingsFormat';
import { SPACING } from '../../theme/theme';
import { useStores } from '../../ui/appContext';
import { ReadoutRow, type ReadoutSizes } from '../../ui/readouts/ReadoutRow';
import { useWindowLayout } from '../../ui/useLayout';

/** Rows of tiles. Font sizes are percentages of the window's height, so the plot keeps its share. */
const PORTRAIT_ROWS: Record<Settings['tileSize'], ReadoutSizes[]> = {
  m: [
    { level: 6.6, peak: 6.6 },
    { max: 3.6, leq: 3.6, note: 3.6 },
  ],
  l: [{ level: 8.5 }, { peak: 8.5 }, { max: 3.7, leq: 3.7, note: 3.7 }],
  xl: [{ level: 11 }, { peak: 11 }, { max: 3.8, leq: 3.8, note: 3.8 }],
};
const WIDE_ROWS: Record<Settings['tileSize'], ReadoutSizes[]> = {
  m: [{ level: 10.5, peak: 10.5, note: 6.8, max: 6.8, leq: 6.8 }],
  l: [
    { level: 14, peak: 14 },
    { note: 7, max: 7, leq: 7 },
  ],
  xl: [
    { level: 19, peak: 19 },
    { note: 8.5, max: 8.5, leq: 8.5 },
  ],
};

export const Readouts = observer(function Readouts() {
  const { tileSize } = useStores().settings.values;
  const { width, height, isWide } = useWindowLayout();
  const pointsPerPercent = (isWide ? Math.min(width, height) : height) / 100;
  const convertToPoints = (row: ReadoutSizes): ReadoutSizes =>
    Object.fromEntries(
      Object.entries(row).map(([id, percent]) => [id, percent * pointsPerPercent]),
    );
  return (
    <View style={styles.rows}>
      {(isWide ? WIDE_ROWS : PORTRAIT_ROWS)[tileSize].map((row, index) => (
        <ReadoutRow key={index} sizes={convertToPoints(row)} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ rows: { gap: SPACING.xs } });
