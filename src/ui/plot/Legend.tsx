import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LegendEntry } from '../../stores/plotStore';
import { getTraceColor, SPACING } from '../../theme/theme';
import { useTheme } from '../appContext';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

/** One scrolling row of entries, each of which shows or hides its trace. */
export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  const theme = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      testID="legend"
      style={styles.legend}
    >
      {entries.map(({ id, label, color, style, isVisible, toggleVisibility }) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-checked={isVisible}
          onPress={toggleVisibility}
          style={styles.entry}
        >
          <View
            style={[
              styles.swatch,
              style === 'tolerance' && styles.toleranceSwatch,
              { backgroundColor: isVisible ? getTraceColor(theme, color) : theme.grid },
            ]}
          />
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={!isVisible && styles.hiddenLabel}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 6 },
  swatch: { width: 14, height: 3, borderRadius: 2 },
  toleranceSwatch: { height: 10, opacity: 0.4 },
  hiddenLabel: { textDecorationLine: 'line-through' },
});
