import type { Note } from '../measurement/readings';

const MINUS_SIGN = '−';
const MAX_FRACTION_DIGITS = 3;

/** Shown in place of a reading that does not exist. */
export const EMPTY_VALUE = '–';

export interface Formatters {
  /** Fixed decimals, a true minus sign and no grouping: "−20.0". Null gives `EMPTY_VALUE`. */
  formatNumber(value: number | null, fractionDigits: number): string;
  /** As `formatNumber`, with "+" before values that are not negative. */
  formatSigned(value: number, fractionDigits: number): string;
  /** Up to three decimals, without trailing zeros: "31.5". */
  formatCompact(value: number): string;
  /** A measured frequency without its unit: one decimal below 1 kHz, none above. */
  formatFrequency(frequencyHz: number | null): string;
  /** A nominal frequency for an axis or a fader: "63", "1.25k". */
  formatNominalFrequency(frequencyHz: number): string;
  /** "A2 −12¢". */
  formatNote(note: Note | null): string;
  /** "0:42", or "1:05:00" from one hour. */
  formatDuration(seconds: number): string;
  /** Day, month and time, for lists. */
  formatShortDateTime(date: Date): string;
  /** Full date and time with seconds, for exports. */
  formatDateTime(date: Date): string;
  formatDate(date: Date): string;
  formatTime(date: Date): string;
}

function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutesText = String(Math.floor(wholeSeconds / 60) % 60);
  const secondsText = String(wholeSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutesText}:${secondsText}`;
  return `${hours}:${minutesText.padStart(2, '0')}:${secondsText}`;
}

export function createFormatters(languageTag: string): Formatters {
  // Intl calls cross into native code on Hermes, which is too slow for axis labels in every frame.
  const decimalSeparator = (0.5).toLocaleString(languageTag).charAt(1);

  function formatNumber(value: number | null, fractionDigits: number): string {
    if (value === null) return EMPTY_VALUE;
    const digits = Math.abs(value).toFixed(fractionDigits);
    const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
    return sign + digits.replace('.', decimalSeparator);
  }

  function formatSigned(value: number, fractionDigits: number): string {
    const text = formatNumber(value, fractionDigits);
    return text.startsWith(MINUS_SIGN) ? text : `+${text}`;
  }

  function formatCompact(value: number): string {
    const decimals = value.toFixed(MAX_FRACTION_DIGITS).split('.')[1].replace(/0+$/, '');
    return formatNumber(value, decimals.length);
  }

  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const day = { day: 'numeric', month: 'short' } as const;
  return {
    formatNumber,
    formatSigned,
    formatCompact,
    formatDuration,
    formatFrequency: (frequencyHz) =>
      formatNumber(frequencyHz, frequencyHz !== null && frequencyHz < 999.95 ? 1 : 0),
    formatNominalFrequency: (frequencyHz) =>
      frequencyHz < 1000 ? formatCompact(frequencyHz) : `${formatCompact(frequencyHz / 1000)}k`,
    formatNote: (note) => (note ? `${note.name} ${formatSigned(note.cents, 0)}¢` : EMPTY_VALUE),
    formatShortDateTime: (date) => date.toLocaleString(languageTag, { ...day, ...time }),
    formatDateTime: (date) =>
      date.toLocaleString(languageTag, { ...day, ...time, year: 'numeric', second: '2-digit' }),
    formatDate: (date) => date.toLocaleDateString(languageTag, { ...day, year: 'numeric' }),
    formatTime: (date) => date.toLocaleTimeString(languageTag, time),
  };
}
