import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from '../../ui/readouts/Tile';
import { useMeasuredSize } from '../../ui/useLayout';

const FONT_SIZE = 28;

interface Figure {
  id: string;
  label: string;
  value: string;
}

/** A row of equally wide tiles with values in dB. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={styles.row} onLayout={handleLayout}>
      {size &&
        figures.map(({ id, ...figure }) => (
          <Tile
            key={id}
            {...figure}
            testID={`tune-${id}`}
            unit="dB"
            fontSize={FONT_SIZE}
            width={size.width / figures.length}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row' },
});
