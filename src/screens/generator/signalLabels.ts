import type { Locale } from '../../i18n/locale';
import type { GeneratorSettings } from '../../stores/generator/generatorSettings';

export function formatLevel(levelDbfs: number, { formatCompact }: Locale): string {
  return `${formatCompact(levelDbfs)} dBFS`;
}

/** "Pink L+R". */
export function formatShortSignal({ waveform, side }: GeneratorSettings, { t }: Locale): string {
  return `${t(`generator.waveforms.${waveform}`)} ${t(`generator.sideCodes.${side}`)}`;
}

/** "Pink noise", or "Sine 1000 Hz". */
export function formatSignalName(settings: GeneratorSettings, locale: Locale): string {
  const frequency = locale.formatCompact(settings.frequencyHz);
  return locale.t(`generator.signalNames.${settings.waveform}`, { frequency });
}
