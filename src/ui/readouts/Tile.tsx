import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_VALUE } from '../../i18n/formatters';
import type { Readout } from '../../render/readouts';
import type { ColorToken } from '../../theme/theme';
import { COMPACT_FONT_SCALE, Text } from '../Text';

/** Advances in Pretendard SemiBold, in em: a tabular digit, and a separator or space. */
const WIDE_CHARACTER_EM = 0.635;
const NARROW_CHARACTER_EM = 0.29;
const UNIT_FONT_SHARE = 0.28;
const MIN_UNIT_FONT_SIZE = 11;
const UNIT_GAP = 3;

function getTextWidthEm(text: string): number {
  const narrowCount = text.match(/[.,: ]/g)?.length ?? 0;
  return narrowCount * NARROW_CHARACTER_EM + (text.length - narrowCount) * WIDE_CHARACTER_EM;
}

function getUnitFontSize(fontSize: number): number {
  return Math.max(MIN_UNIT_FONT_SIZE, UNIT_FONT_SHARE * fontSize);
}

/** The width that `value` and `unit` need at `fontSize`. */
export function getTileWidth(value: string, unit: string, fontSize: number): number {
  return (
    getTextWidthEm(value) * fontSize + getTextWidthEm(unit) * getUnitFontSize(fontSize) + UNIT_GAP
  );
}

interface TileProps extends Readout {
  fontSize: number;
  width: number;
  color?: ColorToken;
  /** Set on the value alone. */
  testID?: string;
}

/** A large number of fixed size. A value that is too long for `width` shrinks instead of wrapping. */
export const Tile = memo(function Tile({
  label,
  value,
  unit,
  fontSize,
  width,
  color,
  testID,
}: TileProps) {
  const excessWidth = Math.max(0, getTileWidth(value, unit, fontSize) - width);
  const valueStyle = {
    fontSize: fontSize - excessWidth / getTextWidthEm(value),
    lineHeight: Math.round(1.12 * fontSize),
  };
  const unitFontSize = getUnitFontSize(fontSize);
  return (
    <View accessible style={{ width }}>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.digits}
      >
        {label}
      </Text>
      <View style={[styles.row, { height: valueStyle.lineHeight }]}>
        <Text
          isBold
          color={value === EMPTY_VALUE ? 'muted' : color}
          numberOfLines={1}
          allowFontScaling={false}
          testID={testID}
          style={[styles.digits, styles.value, valueStyle]}
        >
          {value}
        </Text>
        <Text
          color="muted"
          allowFontScaling={false}
          style={[styles.value, { fontSize: unitFontSize, lineHeight: 1.2 * unitFontSize }]}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: UNIT_GAP },
  digits: { fontVariant: ['tabular-nums'] },
  value: { flexShrink: 0 },
});
