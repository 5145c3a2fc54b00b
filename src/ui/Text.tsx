import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, type ColorToken } from '../theme/theme';
import { useTheme } from './appContext';

/** Limit of the system's text scale in headers, bars and chips, which cannot grow or scroll. */
export const COMPACT_FONT_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorToken;
  isBold?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  const fontFamily = isBold || isHeading ? FONT_FAMILY.semibold : FONT_FAMILY.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? COMPACT_FONT_SCALE : 2}
      lineBreakStrategyIOS="hangul-word"
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      style={[variants[variant], { fontFamily, color: theme[color] }, style]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
});
