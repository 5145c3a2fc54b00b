export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  raised: string;
  grid: string;
  /** Outline of fields and switches: 3:1 against `surface`. */
  outline: string;
  text: string;
  muted: string;
  accent: string;
  /** Text and icons on an `accent`, `alert` or `warning` fill. */
  onAccent: string;
  /** Fill of a selected control. */
  accentSurface: string;
  warning: string;
  warningSurface: string;
  /** Reserved for clipping, limits, recording and deleting. */
  alert: string;
  alertSurface: string;
  /** Backdrop of sheets and dialogs. */
  scrim: string;
  /** Reference colors in assignment order. The same index is the same hue in both themes. */
  traces: readonly string[];
}

const dark: Theme = {
  isDark: true,
  background: '#0A0D12',
  surface: '#141922',
  raised: '#1D2430',
  grid: '#252D3A',
  outline: '#627087',
  text: '#F2F5F9',
  muted: '#9AA6B8',
  accent: '#35D0BA',
  onAccent: '#06110F',
  accentSurface: '#12332F',
  warning: '#FFC24D',
  warningSurface: '#33290F',
  alert: '#FF5C5C',
  alertSurface: '#341519',
  scrim: '#000000A6',
  traces: ['#FFB347', '#A78BFA', '#60A5FA', '#F48FD0', '#B5E061', '#F5E663', '#C9A68B', '#B8C4D6'],
};

const light: Theme = {
  isDark: false,
  background: '#F4F6F9',
  surface: '#FFFFFF',
  raised: '#E7EBF1',
  grid: '#D3D9E3',
  outline: '#7D899C',
  text: '#10151D',
  muted: '#515D70',
  accent: '#007164',
  onAccent: '#FFFFFF',
  accentSurface: '#D5F0EB',
  warning: '#835400',
  warningSurface: '#FCEFD0',
  alert: '#BE1F2B',
  alertSurface: '#FCE4E5',
  scrim: '#10151D73',
  traces: ['#A85600', '#6D3FD6', '#1D62C9', '#B0287F', '#4A7300', '#7A6A00', '#7D5536', '#47566E'],
};

export const THEMES = { dark, light };

/** `color` is a token's name or a hex color. One of the dark `traces` maps to the same hue. */
export function getTraceColor(theme: Theme, color: string): string {
  if (color === 'accent' || color === 'text' || color === 'muted') return theme[color];
  return theme.traces[dark.traces.indexOf(color)] ?? color;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16 } as const;
export const FONT_FAMILY = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
} as const;
export const MIN_TOUCH_SIZE = 44;
/** Widest column of a list or a form, in points. */
export const MAX_CONTENT_WIDTH = 640;

export type ColorToken = Exclude<keyof Theme, 'isDark' | 'traces'>;
