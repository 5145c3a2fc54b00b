import type { Range } from '../../dsp/range';
import { getMeasurementUnit } from '../../storage/referenceFormat';
import {
  listFilledSlots,
  type MeasurementRecord,
  type TuningJob,
} from '../../storage/tuningJobFormat';
import type { Advice } from '../../tuning/advice/advice';
import type { Crossover } from '../../tuning/target';
import type { Locale } from '../locale';

export function describeRange({ min, max }: Range, { formatCompact }: Locale): string {
  return `${formatCompact(min)}–${formatCompact(max)}\u00a0Hz`;
}

export function describeCrossover(crossover: Crossover, { t, formatCompact }: Locale): string {
  const slope = t('tune.target.perOctave', { value: crossover.slopeDbPerOctave });
  return `${formatCompact(crossover.frequencyHz)}\u00a0Hz, ${slope}`;
}

/** The filters or faders as text, for the screen and the report. */
export function createAdviceTable(
  { kind, filters }: Advice,
  locale: Locale,
): { columns: string[]; rows: string[][] } {
  const { t, formatCompact, formatSigned, formatNumber } = locale;
  const columns = [t('tune.advice.frequency'), t('tune.advice.gain')];
  const rows = filters.map(({ frequencyHz, gainDb }) => [
    `${formatCompact(frequencyHz)} Hz`,
    `${gainDb === 0 ? formatNumber(0, 1) : formatSigned(gainDb, 1)} dB`,
  ]);
  if (kind !== 'parametric') return { columns, rows };
  return {
    columns: ['#', ...columns, 'Q'],
    rows: rows.map((cells, index) => [
      String(index + 1),
      ...cells,
      formatNumber(filters[index].q, 2),
    ]),
  };
}

function describeTarget({ target }: TuningJob, locale: Locale): string {
  const { t, formatSigned } = locale;
  const { kind, file } = target;
  const parts: string[] = [kind === 'file' && file ? file.name : t(`tune.target.kinds.${kind}`)];
  if (kind === 'room' || kind === 'car') {
    const { bassDb, bassHz, tiltDbPerOctave } = target[kind];
    const tilt = t('tune.target.perOctave', { value: formatSigned(tiltDbPerOctave, 1) });
    parts.push(`${t('tune.target.bassDb')} ${formatSigned(bassDb, 1)} dB, ${bassHz} Hz`);
    parts.push(`${t('tune.target.tiltDbPerOctave')} ${tilt}`);
  }
  for (const name of ['highPass', 'lowPass'] as const) {
    if (target[name])
      parts.push(`${t(`tune.target.${name}`)} ${describeCrossover(target[name], locale)}`);
  }
  return parts.join(' · ');
}

/** "UMIK-1 · frequency response corrected · dB SPL est. · Calibration “7000001”". */
function describeInput({ measurement, calibration }: MeasurementRecord, { t }: Locale): string {
  const { input, isResponseCorrected, isSensitivityEstimated, sensitivityDb } = measurement;
  if (!input) return t('tune.report.imported');
  const unit = getMeasurementUnit(measurement);
  return [
    input.name || t('common.microphone'),
    calibration && t('tune.report.calibration', { name: calibration.name }),
    t(isResponseCorrected ? 'tune.report.corrected' : 'tune.report.uncorrected'),
    isSensitivityEstimated ? `${unit} ${t('common.estimated')}` : unit,
    calibration?.isMatched && sensitivityDb !== null && t('tune.report.matched'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeWarnings({ warnings }: MeasurementRecord, { t }: Locale): string {
  return warnings.map((warning) => t(`tune.warnings.${warning}.title`)).join(' · ');
}

/** Terms and descriptions of the target, each distinct input, and the warnings. */
export function listConditions(job: TuningJob, locale: Locale): [string, string][] {
  const { t } = locale;
  const slots = listFilledSlots(job);

  /** A text that does not apply to every measurement names those that it applies to. */
  function groupTexts(term: string, describeRecord: typeof describeInput): [string, string][] {
    const texts = slots.map(({ record }) => describeRecord(record, locale));
    return [...new Set(texts)].filter(Boolean).map((text) => {
      const names = slots
        .filter((_, index) => texts[index] === text)
        .map(({ side, stage }) => t(`tune.slots.${side}.${stage}`));
      return [term, names.length < slots.length ? `${text} (${names.join(', ')})` : text];
    });
  }

  return [
    [t('tune.steps.target'), describeTarget(job, locale)],
    ...groupTexts(t('analyzer.input.title'), describeInput),
    ...groupTexts(t('tune.report.warning'), describeWarnings),
  ];
}
