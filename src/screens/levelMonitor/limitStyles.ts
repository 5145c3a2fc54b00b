import type { LimitStatus } from '../../measurement/levelMonitor/limit';
import type { ColorToken } from '../../theme/theme';

interface LimitStyle {
  /** The color of the rolling LAeq. */
  level: ColorToken;
  fill: ColorToken;
  content: ColorToken;
}

export const LIMIT_STYLES: Record<LimitStatus['state'], LimitStyle> = {
  within: { level: 'text', fill: 'accentSurface', content: 'accent' },
  near: { level: 'warning', fill: 'warning', content: 'onAccent' },
  uncertain: { level: 'warning', fill: 'warning', content: 'onAccent' },
  over: { level: 'alert', fill: 'alert', content: 'onAccent' },
};
