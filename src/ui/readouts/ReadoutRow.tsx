import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { formatReadouts, type ReadoutId } from '../../render/readouts';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../appContext';
import { useMeasuredSize } from '../useLayout';
import { getTileWidth, Tile } from './Tile';

/** The longest usual values. They fix each tile's width, so that nothing moves with the reading. */
const WIDEST_VALUES: Record<ReadoutId, string> = {
  level: '−00.0',
  peak: '000.0',
  max: '−00.0',
  leq: '−00.0',
  note: 'G#0 +00¢',
};
/** On a wide screen the tiles stay together instead of spreading over the row. */
const MAX_SPARE_WIDTH = 40;

/** The tiles from left to right, each with its font size. The sizes shrink together to fit. */
export type ReadoutSizes = Partial<Record<ReadoutId, number>>;

export const ReadoutRow = observer(function ReadoutRow({ sizes }: { sizes: ReadoutSizes }) {
  const { analysis } = useStores();
  const readouts = formatReadouts(analysis.readings, useLocale());
  const [rowSize, handleLayout] = useMeasuredSize();
  const entries = Object.entries(sizes) as [ReadoutId, number][];
  const availableWidth = (rowSize?.width ?? 0) - SPACING.md * (entries.length - 1);

  const getWidth = (id: ReadoutId, fontSize: number): number =>
    getTileWidth(WIDEST_VALUES[id], readouts[id].unit, fontSize);
  const getRowWidth = (scale: number): number =>
    entries.reduce((sum, [id, size]) => sum + getWidth(id, scale * size), 0);
  const fontScale = Math.min(
    1,
    (availableWidth - getRowWidth(0)) / (getRowWidth(1) - getRowWidth(0)),
  );
  const spareWidth = Math.min(
    MAX_SPARE_WIDTH,
    (availableWidth - getRowWidth(fontScale)) / entries.length,
  );

  return (
    <View style={styles.row} onLayout={handleLayout}>
      {fontScale > 0 &&
        entries.map(([id, size]) => (
          <Tile
            key={id}
            {...readouts[id]}
            fontSize={fontScale * size}
            width={getWidth(id, fontScale * size) + spareWidth}
            testID={`tile-${id}`}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
});
