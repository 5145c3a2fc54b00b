import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REFERENCE_COLORS } from '../../stores/referenceStore';
import { getTraceColor } from '../../theme/theme';
import { useLocale, useTheme } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** In the order of REFERENCE_COLORS. */
const COLOR_NAMES = [
  'orange',
  'violet',
  'blue',
  'pink',
  'green',
  'yellow',
  'brown',
  'grey',
] as const;

interface ColorPickerProps {
  value: string;
  onSelect(color: string): void;
}

export function ColorPicker({ value, onSelect }: ColorPickerProps): ReactNode {
  const theme = useTheme();
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('references.color')} style={styles.grid}>
      {REFERENCE_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`references.colors.${COLOR_NAMES[index]}`)}
          aria-checked={color === value}
          onPress={() => onSelect(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: getTraceColor(theme, color) }]}>
            {color === value && <Icon icon={Check} color="onAccent" size={18} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', paddingHorizontal: 6 },
  swatch: { height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
