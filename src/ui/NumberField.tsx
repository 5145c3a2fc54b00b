import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Range } from '../dsp/range';
import { parseTypedNumber } from '../i18n/parseNumber';
import { useLocale } from './appContext';
import { Chip } from './Chip';
import { Text } from './Text';
import { TextField } from './TextField';

interface NumberFieldProps {
  label: string;
  unit: string;
  range: Range;
  /** A new value replaces the text, unless the text already means that value. */
  value: number | null;
  /** Called for every edit, with null while the text is not a number inside `range`. */
  onChange?(value: number | null): void;
  /** Called with a valid value when the user leaves the field or submits it. */
  onCommit?(value: number): void;
  testID?: string;
}

function parseInRange(text: string, { min, max }: Range): number | null {
  const value = parseTypedNumber(text);
  return value !== null && value >= min && value <= max ? value : null;
}

function invertSign(text: string): string {
  return /^\s*[-−–]/.test(text) ? text.trim().slice(1) : `−${text.trim().replace('+', '')}`;
}

export function NumberField({
  label,
  unit,
  range,
  value,
  onChange,
  onCommit,
  testID,
}: NumberFieldProps): ReactNode {
  const { t, formatCompact } = useLocale();
  // Null until the first edit, so that an empty field does not start with an error.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const text = typedText ?? (value === null ? '' : formatCompact(value));
  const parsedValue = parseInRange(text, range);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== null && value !== parsedValue) setTypedText(null);
  }

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange?.(parseInRange(newText, range));
  }

  function commitText(newText: string | null): void {
    const newValue = newText === null ? null : parseInRange(newText, range);
    if (newValue !== null) onCommit?.(newValue);
  }

  function toggleSign(): void {
    changeText(invertSign(text));
    commitText(invertSign(text));
  }

  const limits = { min: formatCompact(range.min), max: formatCompact(range.max) };
  const trailing = (
    <>
      {unit ? <Text color="muted">{unit}</Text> : null}
      {/* The decimal keypad of iOS has no minus key. */}
      {range.min < 0 && (
        <Chip
          label="±"
          aria-label={t('common.field.toggleSign', { label })}
          onPress={toggleSign}
          style={styles.sign}
        />
      )}
    </>
  );
  return (
    <TextField
      label={label}
      value={text}
      error={
        typedText !== null && parsedValue === null ? t('common.field.outOfRange', limits) : null
      }
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={() => commitText(typedText)}
      trailing={trailing}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ sign: { flexGrow: 0, width: 48, height: 48 } });
