import type { Locale } from '../i18n/locale';
import { findHighestIndex, getLevelDb } from '../measurement/curve';
import { SILENCE_POWER } from '../measurement/readings';
import { formatGridFrequency, readCursor } from './cursorReading';
import type { SpectrumScene } from './scene';

function describeAxis(
  { frequencyAxis: { min, max }, bands }: SpectrumScene,
  locale: Locale,
): string {
  const visibleBands = bands?.filter(({ centerHz }) => centerHz >= min && centerHz <= max) ?? [];
  if (visibleBands.length === 0) {
    return locale.t('plot.summary.line', { from: Math.round(min), to: Math.round(max) });
  }
  return locale.t('plot.summary.bands', {
    bandCount: visibleBands.length,
    from: locale.formatNominalFrequency(visibleBands[0].nominalHz),
    to: locale.formatNominalFrequency(visibleBands[visibleBands.length - 1].nominalHz),
  });
}

function describeTraces({ traces, frequencyAxis }: SpectrumScene, locale: Locale): string[] {
  if (traces.length === 0) return [];
  const [{ curve, label }, ...others] = traces;
  const sentences: string[] = [];
  const index = findHighestIndex(curve, frequencyAxis);
  if (index !== null && curve.powers[index] > SILENCE_POWER) {
    const level = locale.formatNumber(getLevelDb(curve, index), 1);
    const frequency = formatGridFrequency(curve.grid, index, locale);
    sentences.push(locale.t('plot.summary.highest', { name: label, level, frequency }));
  }
  if (others.length > 0) {
    sentences.push(
      locale.t('plot.summary.others', { names: others.map((trace) => trace.label).join(', ') }),
    );
  }
  return sentences;
}

/** The scene in words, for screen readers. */
export function describeSpectrum(scene: SpectrumScene, locale: Locale): string {
  const cursorLines = readCursor(scene, locale)?.lines.map((line) => `${line.text}.`) ?? [];
  return [describeAxis(scene, locale), ...describeTraces(scene, locale), ...cursorLines].join(' ');
}
