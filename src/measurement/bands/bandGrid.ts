import type { Band } from '../curve';
import type { BandMode, SixthGrid } from '../settings';

/** The R40 series of ISO 3. Every second value is R20, and every fourth is R10. */
// prettier-ignore
const PREFERRED_NUMBERS = [
  100, 106, 112, 118, 125, 132, 140, 150, 160, 170, 180, 190, 200, 212, 224, 236, 250, 265, 280, 300,
  315, 335, 355, 375, 400, 425, 450, 475, 500, 530, 560, 600, 630, 670, 710, 750, 800, 850, 900, 950,
];
const STEPS_PER_DECADE = PREFERRED_NUMBERS.length;

/** Centers and widths in fortieths of a decade from 1 kHz. An octave is 12 steps. */
const LAYOUTS = {
  oct1: { firstStep: -60, widthSteps: 12, bandCount: 10 },
  oct3: { firstStep: -68, widthSteps: 4, bandCount: 31 },
  centered: { firstStep: -68, widthSteps: 2, bandCount: 61 },
  iec: { firstStep: -67, widthSteps: 2, bandCount: 60 },
};

function getExactHz(step: number): number {
  return 1000 * 10 ** (step / STEPS_PER_DECADE);
}

function getNominalHz(step: number): number {
  const decade = Math.floor(step / STEPS_PER_DECADE);
  return (PREFERRED_NUMBERS[step - decade * STEPS_PER_DECADE] * 10 ** (decade + 2)) / 10;
}

/** The bands of `mode` from 20 Hz to 20 kHz, without those above the Nyquist frequency. */
export function createBands(mode: BandMode, sixthGrid: SixthGrid, sampleRateHz: number): Band[] {
  const { firstStep, widthSteps, bandCount } = LAYOUTS[mode === 'oct6' ? sixthGrid : mode];
  const nyquistHz = sampleRateHz / 2;
  const bands = Array.from({ length: bandCount }, (_, index): Band => {
    const step = firstStep + index * widthSteps;
    const upperHz = getExactHz(step + widthSteps / 2);
    return {
      centerHz: getExactHz(step),
      nominalHz: getNominalHz(step),
      lowerHz: getExactHz(step - widthSteps / 2),
      upperHz,
      isPartial: upperHz > nyquistHz,
    };
  });
  return bands.filter((band) => band.lowerHz < nyquistHz);
}
