import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorToken } from '../theme/theme';
import { useTheme } from './appContext';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconType;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
  /** Shown at the right. Not a control: the whole row is one. */
  trailing?: ReactNode;
  /** Shown under the texts. Not a control either. */
  children?: ReactNode;
}

export function ListRow({
  label,
  detail,
  icon,
  iconColor = 'muted',
  labelColor,
  trailing,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable {...props} style={[styles.row, { backgroundColor: theme.surface }, style]}>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text isBold color={labelColor}>
          {label}
        </Text>
        {detail ? (
          <Text variant="label" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
