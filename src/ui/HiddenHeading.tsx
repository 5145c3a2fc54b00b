import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** Names a screen that shows no title, for screen readers. */
export function HiddenHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" style={styles.hidden}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
