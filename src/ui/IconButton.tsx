import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, type ColorToken } from '../theme/theme';
import { Icon, type IconType } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconType;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
}

/** For conventional icons in rows and headers: close, back, visibility, more. */
export function IconButton({
  icon,
  label,
  color = 'muted',
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.lg } });
