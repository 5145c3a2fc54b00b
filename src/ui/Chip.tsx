import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/theme';
import { useTheme } from './appContext';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
}

export function Chip({ label, isSelected = false, style, ...props }: ChipProps): ReactNode {
  const theme = useTheme();
  const backgroundColor = isSelected ? theme.accentSurface : theme.raised;
  // The outline marks the selection for those who cannot tell the colors apart.
  const borderColor = isSelected ? theme.accent : backgroundColor;
  return (
    <Touchable {...props} style={[styles.chip, { backgroundColor, borderColor }, style]}>
      <Text
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        isBold
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
