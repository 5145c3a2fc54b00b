import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Range } from '../../dsp/range';
import { RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useTheme } from '../../ui/appContext';
import { IconButton } from '../../ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

interface StepperProps {
  label: string;
  valueText: string;
  value: number;
  range: Range;
  step: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  valueText,
  value,
  range,
  step,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useLocale();
  const theme = useTheme();
  const buttonStyle = { backgroundColor: theme.raised, borderRadius: RADIUS.sm };
  return (
    <View style={[styles.row, { backgroundColor: theme.surface }]}>
      <Text isBold style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        color="text"
        label={t('tune.decrease', { label })}
        disabled={value - step < range.min}
        onPress={() => onChange(value - step)}
        style={buttonStyle}
      />
      <Text aria-live="polite" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        color="text"
        label={t('tune.increase', { label })}
        disabled={value + step > range.max}
        onPress={() => onChange(value + step)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
  },
  label: { flex: 1 },
  value: { minWidth: 76, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
