import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/theme';
import { useTheme } from './appContext';

/** Import each one from `lucide-react-native/icons/<name>`; the package's index bundles them all. */
export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={theme[color]} size={size} />
    </View>
  );
}
