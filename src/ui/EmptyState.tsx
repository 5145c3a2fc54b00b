import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconType;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon icon={icon} color="muted" size={40} />
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  message: { textAlign: 'center' },
});
