import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/theme';
import { useTheme } from './appContext';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface BadgeProps {
  label: string;
  /** Fills the badge. Without it, the badge is an outline. */
  tone?: 'warning' | 'alert';
  testID?: string;
}

export function Badge({ label, tone, testID }: BadgeProps): ReactNode {
  const theme = useTheme();
  const colors = tone
    ? { backgroundColor: theme[tone], borderColor: theme[tone] }
    : { borderColor: theme.grid };
  return (
    <View style={[styles.badge, colors]}>
      <Text
        variant="caption"
        color={tone ? 'onAccent' : 'text'}
        isBold
        testID={testID}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
