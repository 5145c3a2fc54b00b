import type { WindowName } from '../dsp/windows';

export const FFT_SIZES = [1024, 2048, 4096, 8192, 16384, 32768] as const;
export type FftSize = (typeof FFT_SIZES)[number];

export const MODES = ['fft', 'oct1', 'oct3', 'oct6'] as const;
export type Mode = (typeof MODES)[number];
export type BandMode = Exclude<Mode, 'fft'>;

export const WEIGHTINGS = ['A', 'C', 'Z'] as const;
export type Weighting = (typeof WEIGHTINGS)[number];

export const AVERAGINGS = ['off', '2', '4', '8', '16', 'expSlow'] as const;
/** `infinite` weights all frames equally, for whole recordings and timed measurements. */
export type Averaging = (typeof AVERAGINGS)[number] | 'infinite';

/** `centered` puts the center of a sixth on 1 kHz; `iec` puts an edge there (IEC 61260-1). */
export const SIXTH_GRIDS = ['centered', 'iec'] as const;
export type SixthGrid = (typeof SIXTH_GRIDS)[number];

export interface EngineSettings {
  mode: Mode;
  fftSize: FftSize;
  window: WindowName;
  weighting: Weighting;
  averaging: Averaging;
  peakHold: boolean;
  sixthGrid: SixthGrid;
}

export const DEFAULT_ENGINE_SETTINGS = {
  mode: 'oct3',
  fftSize: 16384,
  window: 'hann',
  weighting: 'Z',
  averaging: '4',
  peakHold: false,
  sixthGrid: 'centered',
} as const satisfies EngineSettings;

/** The rate that the app requests, and assumes until an input reports its own. */
export const DEFAULT_SAMPLE_RATE_HZ = 48000;

/** 1 up to 48 kHz, 2 up to 96 kHz, and so on. Scales lengths that are specified at 48 kHz. */
export function getRateMultiple(sampleRateHz: number): number {
  return Math.max(1, 2 ** Math.ceil(Math.log2(sampleRateHz / DEFAULT_SAMPLE_RATE_HZ)));
}
