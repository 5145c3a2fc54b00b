import NativeSlider from '@react-native-community/slider';
import type { KeyboardEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue, type Range } from '../dsp/range';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { useTheme } from './appContext';
import { Text } from './Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Steps per screen reader action or keyboard key. */
const STEP_COUNTS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
};

interface SliderProps {
  label: string;
  /** The value with its unit, such as "−20 dBFS". */
  valueText: string;
  /** Hides `label` and `valueText`, for a slider under a field that shows both. */
  isLabelHidden?: boolean;
  value: number;
  range: Range;
  step: number;
  onChange(value: number): void;
  testID?: string;
}

export function Slider({
  label,
  valueText,
  isLabelHidden = false,
  value,
  range,
  step,
  onChange,
  testID,
}: SliderProps): ReactNode {
  const theme = useTheme();

  function applyCommand(name: string): void {
    onChange(clampValue(value + (STEP_COUNTS[name] ?? 0) * step, range.min, range.max));
  }

  const keyboardProps = {
    onKeyDown(event: KeyboardEvent): void {
      if (!(event.key in STEP_COUNTS)) return;
      event.preventDefault();
      applyCommand(event.key);
    },
  };
  // The library's view has no keyboard support and announces a percentage, so this one has the role.
  return (
    <View
      {...keyboardProps}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={Math.round(range.min)}
      aria-valuemax={Math.round(range.max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => applyCommand(event.nativeEvent.actionName)}
      testID={testID}
    >
      <View aria-hidden>
        {!isLabelHidden && (
          <View style={styles.labels}>
            <Text variant="label" color="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" isBold style={styles.value}>
              {valueText}
            </Text>
          </View>
        )}
        <NativeSlider
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.outline}
          thumbTintColor={theme.accent}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
  track: { height: MIN_TOUCH_SIZE },
});
