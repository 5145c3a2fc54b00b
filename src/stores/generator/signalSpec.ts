import type { Range } from '../../dsp/range';
import { buildNoise } from '../../dsp/signals/noise';
import { buildSine } from '../../dsp/signals/sine';
import { buildSweep, type SweepLaw } from '../../dsp/signals/sweep';
import type { SlicedTask } from '../../dsp/slicedTask';
import { getBandFrameSamples } from '../../measurement/powerAverage';
import { DEFAULT_ENGINE_SETTINGS, DEFAULT_SAMPLE_RATE_HZ } from '../../measurement/settings';
import { AUDIO_BAND_HZ, type GeneratorSettings } from './generatorSettings';

/** Covers the outermost bands whole, without sending ultrasound to a tweeter at high rates. */
const NOISE_BAND_HZ: Range = { min: 10, max: 24000 };

/** Everything that determines a signal's samples. The level and the side are playback gains. */
export type SignalSpec = { sampleRateHz: number } & (
  | { kind: 'sine'; frequencyHz: number }
  | { kind: 'sweep'; bandHz: Range; seconds: number; law: SweepLaw }
  | { kind: 'noise'; bandHz: Range; color: 'white' | 'pink'; periodSamples: number }
);

/** 44.1 or 48 kHz, whichever is in a simple ratio to `captureRateHz`. */
export function getStandardRateHz(captureRateHz: number): number {
  return captureRateHz % 11025 === 0 ? 44100 : DEFAULT_SAMPLE_RATE_HZ;
}

function applyCuts(bandHz: Range, settings: GeneratorSettings): Range {
  return {
    min: settings.isLowCutOn ? settings.lowCutHz : bandHz.min,
    max: settings.isHighCutOn ? settings.highCutHz : bandHz.max,
  };
}

export function getSignalSpec(settings: GeneratorSettings, captureRateHz: number): SignalSpec {
  const { waveform, frequencyHz, sweepSeconds: seconds, sweepLaw: law } = settings;
  const standardRateHz = getStandardRateHz(captureRateHz);
  if (waveform === 'sine') return { kind: 'sine', frequencyHz, sampleRateHz: standardRateHz };
  if (waveform === 'sweep') {
    const bandHz = applyCuts(AUDIO_BAND_HZ, settings);
    return { kind: 'sweep', bandHz, seconds, law, sampleRateHz: standardRateHz };
  }
  const bandHz = applyCuts(NOISE_BAND_HZ, settings);
  const hasOctaveBelowNyquist = 2 * bandHz.min <= captureRateHz / 2;
  const sampleRateHz = hasOctaveBelowNyquist ? captureRateHz : standardRateHz;
  // The default averaging spans exactly one period, so that the band levels are constant.
  const periodSamples =
    Number(DEFAULT_ENGINE_SETTINGS.averaging) * getBandFrameSamples(sampleRateHz);
  return { kind: 'noise', bandHz, color: waveform, periodSamples, sampleRateHz };
}

/** One period of the signal at 0 dBFS. */
export function buildSignal(spec: SignalSpec): SlicedTask<Float32Array> {
  switch (spec.kind) {
    case 'sine':
      return buildSine(spec.frequencyHz, spec.sampleRateHz);
    case 'sweep':
      return buildSweep(spec);
    case 'noise':
      return buildNoise(spec);
  }
}
