import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/theme';
import { useLocale, useTheme } from './appContext';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SHEET_TITLE_ID, useSheet } from './SheetHost';
import { Text } from './Text';
import { useWindowLayout } from './useLayout';

interface SheetProps {
  title: string;
  /** Asks before the sheet is dismissed. */
  hasUnsavedInput?: boolean;
  /** False leaves the screen undimmed, for controls whose effect is judged on it. */
  hasScrim?: boolean;
  /** Called when the user dismisses the sheet, and not when code calls `closeSheet`. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A dialog at the bottom of a phone, or centered in a wide window. Open it with `useSheet`. */
export function Sheet({
  title,
  hasUnsavedInput = false,
  hasScrim = true,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const theme = useTheme();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const { closeSheet, setDismissHandler } = useSheet();
  const [isConfirming, setIsConfirming] = useState(false);

  function dismissSheet(): void {
    onDismiss?.();
    closeSheet();
  }

  function requestDismissal(): void {
    if (hasUnsavedInput) setIsConfirming(true);
    else dismissSheet();
  }

  useEffect(() => setDismissHandler(requestDismissal));

  const margins = { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        isWide && styles.centered,
        hasScrim && { backgroundColor: theme.scrim },
      ]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestDismissal}
      />
      <View style={[styles.sheet, margins, { backgroundColor: theme.surface }]}>
        <View style={styles.header}>
          <Text id={SHEET_TITLE_ID} role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={requestDismissal} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {isConfirming && (
            <Banner message={t('common.discard.question')}>
              <Button
                icon={Pencil}
                label={t('common.discard.keep')}
                onPress={() => setIsConfirming(false)}
              />
              <Button
                icon={Trash}
                variant="destructive"
                label={t('common.discard.confirm')}
                onPress={dismissSheet}
              />
            </Banner>
          )}
          <View style={[styles.content, isConfirming && styles.hidden]}>{children}</View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    borderRadius: RADIUS.lg + SPACING.xs,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    padding: SPACING.xs,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
  scrollContent: { padding: SPACING.lg, paddingTop: 0 },
  content: { gap: SPACING.md },
  hidden: { display: 'none' },
});
