import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/theme';
import { useLocale } from './appContext';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Text } from './Text';
import { useWindowLayout } from './useLayout';

interface ScreenProps {
  title: string;
  /** For a screen that is pushed over the tabs. */
  hasBackButton?: boolean;
  /** Shown at the right of the title. */
  headerTrailing?: ReactNode;
  /** Stays under the scrolling content: the place for the main action. */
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
  const { t } = useLocale();
  const { isShort } = useWindowLayout();
  const isCompact = hasBackButton || isShort;
  return (
    <View style={styles.screen}>
      <View style={[styles.column, styles.header, !isCompact && styles.tallHeader]}>
        {hasBackButton && (
          <IconButton
            icon={ChevronLeft}
            color="text"
            label={t('common.back')}
            onPress={navigateBack}
            style={styles.back}
          />
        )}
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.title}>
          {title}
        </Text>
        {headerTrailing}
      </View>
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
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  tallHeader: { minHeight: 68 },
  back: { marginLeft: -SPACING.md },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
