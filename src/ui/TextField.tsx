import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, RADIUS, SPACING } from '../theme/theme';
import { useTheme } from './appContext';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown at the right of the input. */
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, ...props }: TextFieldProps): ReactNode {
  const theme = useTheme();
  useAnnouncement(error);
  const colors = {
    color: theme.text,
    backgroundColor: theme.background,
    borderColor: error ? theme.warning : theme.outline,
  };
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={theme.muted}
          maxFontSizeMultiplier={2}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, colors]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="warning">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
