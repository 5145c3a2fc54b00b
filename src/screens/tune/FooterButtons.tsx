import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

type FooterButtonProps = Omit<ComponentProps<typeof Button>, 'style'>;

/** Fills the width that a CompactButton leaves. */
export function MainButton(props: FooterButtonProps): ReactNode {
  return <Button variant="primary" {...props} style={styles.main} />;
}

/** Narrow, with its label under its icon, so that it fits beside a MainButton at 320 pt. */
export function CompactButton({ icon, label, ...props }: FooterButtonProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable {...props} style={[styles.compact, { backgroundColor: theme.raised }]}>
      <Icon icon={icon} size={18} />
      <Text variant="caption" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  compact: {
    minWidth: 64,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
