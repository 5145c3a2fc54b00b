import type { Locale } from '../../i18n/locale';
import type { Capture } from '../../storage/captureFormat';

/** "Video · 0:10 · 8 Jan, 14:02". */
export function describeCapture(capture: Capture, locale: Locale): string {
  const { kind, durationSeconds, createdAt } = capture;
  return [
    locale.t(`capture.${kind}.title`),
    ...(durationSeconds === null ? [] : [locale.formatDuration(durationSeconds)]),
    locale.formatShortDateTime(new Date(createdAt)),
  ].join(' · ');
}
