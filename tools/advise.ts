import { parseArgs } from 'node:util';

import { completeTask } from '../src/dsp/slicedTask';
import { formatEqualizerText } from '../src/formats/equalizerText';
import { parseMeasurementFile } from '../src/formats/responseFile';
import { computeAdvice, predictLevels } from '../src/tuning/advice/advice';
import { DEFAULT_LIMITS, FILTER_COUNT_RANGE } from '../src/tuning/advice/equalizer';
import { shiftLevels, TUNING_RANGE_HZ } from '../src/tuning/bandLevels';
import { computeDeviation } from '../src/tuning/comparison';
import { parseNumberOption, readCurveOption, runCommand } from './commandLine';

const USAGE = 'usage: advise FILE --from HZ --to HZ --filters N';

void runCommand('advise', () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' }, filters: { type: 'string' } },
  });
  if (positionals.length !== 1 || !values.from || !values.to || !values.filters) {
    throw new Error(USAGE);
  }
  const rangeHz = {
    min: parseNumberOption('from', values.from, TUNING_RANGE_HZ),
    max: parseNumberOption('to', values.to, TUNING_RANGE_HZ),
  };
  if (rangeHz.min >= rangeHz.max) {
    throw new Error(`--from must be below --to; got ${rangeHz.min} and ${rangeHz.max}`);
  }
  const filterCount = parseNumberOption('filters', values.filters, FILTER_COUNT_RANGE);
  if (!Number.isInteger(filterCount)) {
    throw new Error(`--filters must be an integer; got "${values.filters}"`);
  }

  const levels = readCurveOption(positionals[0], parseMeasurementFile, 'Unrecognised curve file');
  // The flat target lies at the mean level of the range.
  const error = shiftLevels(levels, -(computeDeviation(levels, rangeHz)?.meanDb ?? 0));
  const advice = completeTask(
    computeAdvice(error, rangeHz, { kind: 'parametric', filterCount, limits: DEFAULT_LIMITS }),
  );
  const [beforeDb, afterDb] = [error, predictLevels(error, advice)].map((difference) =>
    computeDeviation(difference, rangeHz)?.rmsDb.toFixed(2),
  );
  return `# Deviation: ${beforeDb} dB before, ${afterDb} dB predicted\n${formatEqualizerText(advice)}`;
});
