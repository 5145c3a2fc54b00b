import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAdviceTable } from '../../i18n/tune/describeJob';
import { RADIUS, SPACING } from '../../theme/theme';
import type { Advice } from '../../tuning/advice/advice';
import { useLocale, useTheme } from '../../ui/appContext';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

/** Relative widths of the columns of `createAdviceTable`. */
const FILTER_COLUMN_WIDTHS = [1, 4, 4, 3];
const FADER_COLUMN_WIDTHS = [1, 1];

export function AdviceTable({ advice }: { advice: Advice }): ReactNode {
  const locale = useLocale();
  const theme = useTheme();
  const { columns, rows } = createAdviceTable(advice, locale);
  const widths = advice.kind === 'parametric' ? FILTER_COLUMN_WIDTHS : FADER_COLUMN_WIDTHS;
  return (
    <View
      role="table"
      aria-label={locale.t('tune.advice.equalizer')}
      testID="tune-filters"
      style={[styles.table, { backgroundColor: theme.surface }]}
    >
      {[columns, ...rows].map((cells, rowIndex) => {
        const isHeader = rowIndex === 0;
        const isMuted = isHeader || advice.filters[rowIndex - 1].gainDb === 0;
        return (
          <View
            key={rowIndex}
            accessible
            role="row"
            style={[styles.row, !isHeader && styles.divided, { borderColor: theme.grid }]}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                role={isHeader ? 'columnheader' : 'cell'}
                variant={isHeader ? 'caption' : 'body'}
                color={isMuted ? 'muted' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[
                  styles.cell,
                  columnIndex > 0 && styles.rightAligned,
                  { flex: widths[columnIndex] },
                ]}
              >
                {cell}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', paddingVertical: 6 },
  divided: { borderTopWidth: 1 },
  cell: { fontVariant: ['tabular-nums'] },
  rightAligned: { textAlign: 'right' },
});
