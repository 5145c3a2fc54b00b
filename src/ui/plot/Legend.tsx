import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LegendEntry } from '../../stores/plotStore';
import { getTraceColor, RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useTheme } from '../appContext';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { useSheet } from '../SheetHost';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';
import { useMeasuredSize, useWindowLayout } from '../useLayout';
import { countFittingLabels, isLongLabel, MIN_LONG_ENTRY_WIDTH } from './legendLayout';

interface LegendProps {
  plot: { legend: readonly LegendEntry[] };
}

function Swatch({ entry: { color, style, isVisible } }: { entry: LegendEntry }): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.swatch,
        style === 'tolerance' && styles.toleranceSwatch,
        { backgroundColor: isVisible ? getTraceColor(theme, color) : theme.grid },
      ]}
    />
  );
}

function EntryButton({ entry }: { entry: LegendEntry }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={entry.isVisible}
      onPress={entry.toggleVisibility}
      style={isLongLabel(entry.label) && styles.longEntry}
    >
      <View style={[styles.pill, { backgroundColor: theme.background }]}>
        <Swatch entry={entry} />
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.label, !entry.isVisible && styles.hiddenLabel]}
        >
          {entry.label}
        </Text>
      </View>
    </Touchable>
  );
}

const LegendSheet = observer(function LegendSheet({ plot }: LegendProps) {
  const { t } = useLocale();
  return (
    <Sheet title={t('plot.curves')}>
      <View>
        {plot.legend.map((entry) => (
          <ListRow
            key={entry.id}
            role="checkbox"
            aria-checked={entry.isVisible}
            icon={entry.isVisible ? Eye : EyeOff}
            iconColor={entry.isVisible ? 'accent' : 'muted'}
            label={entry.label}
            trailing={<Swatch entry={entry} />}
            onPress={entry.toggleVisibility}
          />
        ))}
      </View>
    </Sheet>
  );
});

/**
 * Entries that show or hide their traces. Those that do not fit the row are in a sheet.
 * It takes the remaining width of its parent row.
 */
export const Legend = observer(function Legend({ plot }: LegendProps) {
  const theme = useTheme();
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const [size, handleLayout] = useMeasuredSize();
  const { fontScale } = useWindowLayout();
  const entries = size ? plot.legend : [];
  const shownCount = countFittingLabels(
    entries.map(({ label }) => label),
    (size?.width ?? 0) / Math.min(fontScale, COMPACT_FONT_SCALE),
  );
  const overflowText = `+${entries.length - shownCount}`;
  return (
    <View testID="legend" style={styles.legend} onLayout={handleLayout}>
      {entries.slice(0, shownCount).map((entry) => (
        <EntryButton key={entry.id} entry={entry} />
      ))}
      {shownCount < entries.length && (
        <Touchable
          aria-label={`${t('plot.curves')}: ${overflowText}`}
          onPress={() => openSheet(<LegendSheet plot={plot} />)}
        >
          <View style={[styles.pill, { backgroundColor: theme.raised }]}>
            <Text variant="caption" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {overflowText}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  longEntry: { flexShrink: 1, minWidth: MIN_LONG_ENTRY_WIDTH },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: 6,
    borderRadius: RADIUS.sm,
  },
  swatch: { width: 12, height: 3, borderRadius: 2 },
  toleranceSwatch: { height: 10, opacity: 0.4 },
  label: { flexShrink: 1 },
  hiddenLabel: { textDecorationLine: 'line-through' },
});
