import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorToken } from '../../theme/theme';
import { useTheme } from '../../ui/appContext';
import { Text } from '../../ui/Text';

interface ValueEntry {
  testID: string;
  label: string;
  value: string;
  color?: ColorToken;
}

/** Read-only labelled values. A value that does not fit beside its label wraps under it. */
export function ValueList({ entries }: { entries: readonly ValueEntry[] }): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: theme.surface }]}>
      {entries.map(({ testID, label, value, color }) => (
        <View key={testID} accessible style={styles.row}>
          <Text color="muted">{label}</Text>
          <Text isBold color={color} testID={testID} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
