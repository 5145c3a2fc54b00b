import { expect, test } from 'vitest';

import { createSine } from '../../../test/support/signals';
import { SampleHistory } from '../../dsp/sampleHistory';
import { BandAnalyzer } from './bandAnalyzer';
import { createBands } from './bandGrid';
import { StageBank } from './stageBank';

const G = 10 ** 0.3;
/** IEC 61260-1 class 1 limits as [x, attenuation in dB] at the octave ratio G^x. */
const PASSBAND_MAX = [
  [0, 0.4],
  [1 / 8, 0.5],
  [1 / 4, 0.7],
  [3 / 8, 1.4],
  [1 / 2, 5.3],
];
const STOPBAND_MIN = [
  [1 / 2, 1.2],
  [1, 16.6],
  [2, 40.5],
  [3, 60],
  [4, 70],
];

function getBreakpointRatio(x, bandsPerOctave) {
  return 1 + ((G ** (1 / (2 * bandsPerOctave)) - 1) / (G ** 0.5 - 1)) * (G ** x - 1);
}

function interpolateLimit(limits, ratio, bandsPerOctave) {
  const ratios = limits.map(([x]) => getBreakpointRatio(x, bandsPerOctave));
  const index = ratios.findIndex((breakpoint) => breakpoint > ratio);
  if (index < 0) return limits.at(-1)[1];
  const fraction =
    Math.log(ratio / ratios[index - 1]) / Math.log(ratios[index] / ratios[index - 1]);
  return limits[index - 1][1] + fraction * (limits[index][1] - limits[index - 1][1]);
}

function isInsideMask(attenuationDb, ratio, bandsPerOctave) {
  if (ratio >= getBreakpointRatio(1 / 2, bandsPerOctave)) {
    return attenuationDb >= interpolateLimit(STOPBAND_MIN, ratio, bandsPerOctave);
  }
  return (
    attenuationDb >= -0.4 && attenuationDb <= interpolateLimit(PASSBAND_MAX, ratio, bandsPerOctave)
  );
}

function createBankWithTone(hz, sampleRateHz) {
  const sampleCount = sampleRateHz > 48000 ? 143360 : 71680;
  const history = new SampleHistory(sampleCount);
  const tone = createSine({ hz, levelDbfs: 0, sampleRateHz, seconds: sampleCount / sampleRateHz });
  history.samples.set(tone, history.reserveSpace(sampleCount));
  history.endIndex = sampleCount;
  const bank = new StageBank(sampleRateHz, history);
  bank.process();
  return bank;
}

const GRIDS = [
  { mode: 'oct1', sixthGrid: 'centered', bandsPerOctave: 1, minCenterHz: 0 },
  { mode: 'oct3', sixthGrid: 'centered', bandsPerOctave: 3, minCenterHz: 0 },
  { mode: 'oct6', sixthGrid: 'centered', bandsPerOctave: 6, minCenterHz: 25 },
  { mode: 'oct6', sixthGrid: 'iec', bandsPerOctave: 6, minCenterHz: 25 },
];

function listViolations(bank, hz, { mode, sixthGrid, bandsPerOctave, minCenterHz }) {
  const gain = { weighting: 'Z', microphoneResponse: [] };
  const options = { mode, sixthGrid, averaging: 'off', gain, firstFrame: 'latestStored' };
  const powers = new BandAnalyzer(bank, options).getPowers('current');
  return createBands(mode, sixthGrid, bank.stages[0].sampleRateHz).flatMap((band, index) => {
    const attenuationDb = -10 * Math.log10(powers[index]);
    const ratio = Math.max(hz / band.centerHz, band.centerHz / hz);
    const isExempt = band.isPartial || band.centerHz < minCenterHz;
    if (isExempt || isInsideMask(attenuationDb, ratio, bandsPerOctave)) return [];
    return [`${mode} band ${band.nominalHz}: ${attenuationDb} dB at ${hz} Hz`];
  });
}

test.each([16000, 44100, 48000, 96000])(
  'band shapes meet the class 1 mask at %i Hz',
  (sampleRateHz) => {
    const violations = [];
    for (let hz = 5; hz < sampleRateHz / 2; hz *= 2 ** (1 / 49)) {
      const bank = createBankWithTone(hz, sampleRateHz);
      violations.push(...GRIDS.flatMap((grid) => listViolations(bank, hz, grid)));
    }
    expect(violations).toEqual([]);
  },
);
