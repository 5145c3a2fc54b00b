import type { LevelUnit } from '../../measurement/calibration';
import type { Weighting } from '../../measurement/settings';
import { RADIUS, SPACING } from '../../theme/theme';
import type { Rect } from '../geometry';
import type { Painter } from '../painter';
import { drawTabularText } from './tabularText';

const FONT_SIZE = 12;
const BADGE_PADDING = 7;

/** What a reader needs to know to interpret the readings. */
export interface Conditions {
  unit: LevelUnit;
  isEstimated: boolean;
  isClipped: boolean;
  weighting: Weighting;
  modeLabel: string;
  inputName: string;
  date: Date;
}

export function drawBadges(painter: Painter, line: Rect, conditions: Conditions): void {
  const { theme, locale } = painter;
  const { unit, isEstimated, isClipped, weighting, modeLabel } = conditions;
  let { x } = line;

  function drawBadge(label: string, fillColor = theme.raised, color = theme.text): void {
    const style = { size: FONT_SIZE, color, isBold: true };
    const width = painter.measureText(label, style) + 2 * BADGE_PADDING;
    painter.fillRoundedRect({ ...line, x, width }, RADIUS.sm, fillColor);
    painter.drawText(label, { x: x + BADGE_PADDING, y: line.y + line.height / 2 }, style);
    x += width + SPACING.xs;
  }

  drawBadge(isEstimated ? `${unit} ${locale.t('common.estimated')}` : unit);
  drawBadge(weighting);
  drawBadge(modeLabel);
  if (isClipped) drawBadge(locale.t('common.clipped'), theme.alert, theme.onAccent);
}

/** The input at the left of `line`, and the local date and time at its right. */
export function drawCaption(painter: Painter, line: Rect, { inputName, date }: Conditions): void {
  const { theme, locale } = painter;
  const y = line.y + line.height / 2;
  // Intl separates "PM" with U+202F, for which the font has no glyph.
  const dateText = locale.formatDateTime(date).replace(/\s/g, ' ');
  const dateStyle = { size: FONT_SIZE, color: theme.text };
  const dateX = drawTabularText(painter, dateText, { x: line.x + line.width, y }, dateStyle);
  const inputStyle = { size: FONT_SIZE, color: theme.muted };
  const inputText = painter.truncateText(inputName, dateX - line.x - SPACING.md, inputStyle);
  painter.drawText(inputText, { x: line.x, y }, inputStyle);
}
