import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { useLocale, useTheme } from './appContext';
import { Icon, type IconType } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface ActivityBarProps {
  tone: 'accent' | 'alert';
  icon: IconType;
  label: string;
  /** The accessible name of the stop button. */
  stopLabel: string;
  onStop(): void;
  testID?: string;
}

/** A bar above every screen for something that keeps running, with a button that stops it. */
export function ActivityBar({
  tone,
  icon,
  label,
  stopLabel,
  onStop,
  testID,
}: ActivityBarProps): ReactNode {
  const theme = useTheme();
  const { t } = useLocale();
  const textProps = {
    variant: 'label',
    isBold: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <View testID={testID} style={[styles.bar, { backgroundColor: theme[`${tone}Surface`] }]}>
      <Icon icon={icon} color={tone} size={18} />
      <Text {...textProps} style={styles.label}>
        {label}
      </Text>
      <Touchable aria-label={stopLabel} onPress={onStop} style={styles.stop}>
        <Icon icon={Square} color={tone} size={16} />
        <Text {...textProps} color={tone}>
          {t('common.stop')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
  stop: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
});
