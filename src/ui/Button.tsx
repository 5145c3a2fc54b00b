import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorToken } from '../theme/theme';
import { useTheme } from './appContext';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Keeps a footer of buttons from crowding out the content that scrolls above it. */
const MAX_FONT_SCALE = 1.5;
const COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'raised', content: 'text' },
  destructive: { fill: 'alertSurface', content: 'alert' },
} as const satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

interface ButtonProps extends TouchableProps {
  icon: IconType;
  label: string;
  variant?: keyof typeof COLORS;
}

export function Button({
  icon,
  label,
  variant = 'secondary',
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, content } = COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: theme[fill] }, style]}>
      <Icon icon={icon} color={content} size={20} />
      <Text color={content} isBold maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
