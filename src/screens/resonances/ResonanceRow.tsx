import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../dsp/range';
import type { Resonance } from '../../measurement/resonances/resonanceList';
import { RADIUS, SPACING, type ColorToken } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { useSheet } from '../../ui/SheetHost';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatRowTexts } from './resonanceTexts';
import { TestToneSheet } from './TestToneSheet';

/** Fits three lines, so that a row that gains a label does not move the rows below it. */
const ROW_HEIGHT = 84;

interface ResonanceRowProps extends Resonance {
  /** The current time. */
  epochMs: number;
}

function LargeValue({ color, children }: { color: ColorToken; children: string }): ReactNode {
  return (
    <Text variant="title" color={color} style={styles.digits}>
      {children}
    </Text>
  );
}

function DetailText({ color, children }: { color: ColorToken; children: string }): ReactNode {
  return (
    <Text
      variant="label"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.digits, styles.detail]}
    >
      {children}
    </Text>
  );
}

/** Takes the resonance's fields as props, so that an unchanged row skips the frame's render. */
export const ResonanceRow = memo(function ResonanceRow({
  epochMs,
  ...resonance
}: ResonanceRowProps) {
  const theme = useTheme();
  const locale = useLocale();
  const { resonances } = useStores();
  const { openSheet } = useSheet();
  const { fontScale } = useWindowDimensions();
  const { isSounding } = resonance;
  const texts = formatRowTexts(resonance, epochMs, locale);
  const color = isSounding ? 'warning' : 'text';
  const backgroundColor = isSounding ? theme.warningSurface : theme.surface;
  const height = ROW_HEIGHT * clampValue(fontScale, 1, COMPACT_FONT_SCALE);
  return (
    <Touchable
      testID="resonance-row"
      aria-label={texts.description}
      style={[styles.row, { backgroundColor, height }]}
      onPress={() => openSheet(<TestToneSheet tone={resonances.createTestTone(resonance)} />)}
    >
      <View style={styles.line}>
        <LargeValue color={color}>{texts.frequency}</LargeValue>
        <Text variant="label" color="muted" allowFontScaling={false}>
          Hz
        </Text>
        <Text
          isBold
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.note}
        >
          {texts.note}
        </Text>
        <LargeValue color={color}>{texts.fader}</LargeValue>
      </View>
      <View style={styles.line}>
        <DetailText color="muted">{texts.statistics}</DetailText>
        <DetailText color="muted">{locale.t('resonances.fader')}</DetailText>
      </View>
      {texts.cause !== null && <DetailText color="text">{texts.cause}</DetailText>}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  note: { flex: 1, marginLeft: SPACING.xs, fontVariant: ['tabular-nums'] },
  detail: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
