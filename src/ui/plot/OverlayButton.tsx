import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../appContext';
import { Icon, type IconType } from '../Icon';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

/** A small button on top of a plot, with a full-size touch target. */
export function OverlayButton({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconType; label: string }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable {...props}>
      <View style={[styles.pill, { backgroundColor: theme.raised }]}>
        <Icon icon={icon} size={15} />
        <Text variant="caption" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
  },
});
