import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './appContext';

/** `fraction` is 0 to 1. `label` is the accessible name. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.grid }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });
