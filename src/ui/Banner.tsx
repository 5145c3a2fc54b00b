import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/theme';
import { useTheme } from './appContext';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { fill: 'raised', color: 'accent', icon: Info },
  warning: { fill: 'warningSurface', color: 'warning', icon: TriangleAlert },
  alert: { fill: 'alertSurface', color: 'alert', icon: TriangleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconType;
  title?: string;
  message: string;
  /** Shown under the message, such as a button. */
  children?: ReactNode;
  /** Shown at the right, such as a close button. */
  trailing?: ReactNode;
  testID?: string;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  children,
  trailing,
  testID,
}: BannerProps): ReactNode {
  const theme = useTheme();
  const look = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: theme[look.fill] }]}
    >
      <View style={styles.row}>
        <Icon icon={icon ?? look.icon} color={look.color} size={20} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" isBold>
              {title}
            </Text>
          ) : null}
          <Text variant="label">{message}</Text>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
