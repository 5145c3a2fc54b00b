import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorToken } from '../theme/theme';
import { useTheme } from './appContext';
import { Icon, type IconType } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useWindowLayout } from './useLayout';

/** A row of ActionButtons under a plot, or a rail beside it. */
export function ActionBar({
  isVertical = false,
  children,
}: {
  isVertical?: boolean;
  children: ReactNode;
}): ReactNode {
  return <View style={isVertical ? styles.rail : styles.row}>{children}</View>;
}

interface ActionButtonProps extends TouchableProps {
  icon: IconType;
  label: string;
  color?: ColorToken;
  /** The screen's main action, filled with the accent. */
  isPrimary?: boolean;
}

/** An icon above a word. */
export function ActionButton({
  icon,
  label,
  color = 'text',
  isPrimary = false,
  ...props
}: ActionButtonProps): ReactNode {
  const theme = useTheme();
  const { width } = useWindowLayout();
  const contentColor = isPrimary ? 'onAccent' : color;
  return (
    <Touchable
      {...props}
      style={[styles.button, isPrimary && [styles.primary, { backgroundColor: theme.accent }]]}
    >
      <Icon icon={icon} color={contentColor} />
      <Text
        variant="caption"
        color={contentColor}
        isBold={isPrimary || color === 'accent'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={width < 360 && styles.narrowLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    height: 68,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    justifyContent: 'center',
  },
  rail: { width: 88, paddingHorizontal: 6, paddingVertical: SPACING.xs, justifyContent: 'center' },
  button: { flex: 1, maxWidth: 120, maxHeight: 76, alignItems: 'center', gap: 3 },
  primary: { flex: 1.3, maxHeight: 96, borderRadius: RADIUS.lg },
  narrowLabel: { fontSize: 11 },
});
