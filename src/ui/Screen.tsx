import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/theme';
import { BackHeader } from './BackHeader';
import { Text } from './Text';
import { useWindowLayout } from './useLayout';

interface ScreenProps {
  title: string;
  /** For a screen that is pushed over the tabs. */
  hasBackButton?: boolean;
  /** Shown at the right of the title. */
  headerTrailing?: ReactNode;
  /** Fixed below the scrolling content. It holds the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A titled, scrolling list or form. The root layout handles the safe areas and the keyboard. */
export function Screen({
  title,
  hasBackButton = false,
  headerTrailing,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.screen}>
      {hasBackButton ? (
        <View style={styles.column}>
          <BackHeader title={title}>{headerTrailing}</BackHeader>
        </View>
      ) : (
        <View style={[styles.column, styles.header, !isShort && styles.tallHeader]}>
          <Text role="heading" variant={isShort ? 'heading' : 'title'} style={styles.title}>
            {title}
          </Text>
          {headerTrailing}
        </View>
      )}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  tallHeader: { minHeight: 68 },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
