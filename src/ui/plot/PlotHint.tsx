import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../appContext';
import { COMPACT_FONT_SCALE, Text } from '../Text';

/** Says what to do next, on top of an empty plot's grid. */
export function PlotHint({ message }: { message: string }): ReactNode {
  const theme = useTheme();
  return (
    <Text
      variant="label"
      color="muted"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.hint, { backgroundColor: theme.background }]}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    maxWidth: 300,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
