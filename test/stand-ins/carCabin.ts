import type { Biquad } from '../../src/dsp/biquad';
import { convertDbToAmplitude } from '../../src/dsp/decibels';

interface Resonance {
  hz: number;
  gainDb: number;
  q: number;
}

interface SpeakerResponse {
  gainDb: number;
  delaySeconds: number;
  resonances: Resonance[];
}

/** The near speaker: cabin gain, a boom from the door, a floor reflection and a harsh windscreen. */
const LEFT_RESPONSE: SpeakerResponse = {
  gainDb: -4,
  delaySeconds: 0.003,
  resonances: [
    { hz: 45, gainDb: 9, q: 0.8 },
    { hz: 160, gainDb: 8, q: 2.5 },
    { hz: 500, gainDb: -4, q: 2 },
    { hz: 2500, gainDb: 6, q: 1.8 },
    { hz: 18000, gainDb: -4, q: 0.5 },
  ],
};

/** The far speaker: later and quieter, with a null in the upper bass. */
const RIGHT_RESPONSE: SpeakerResponse = {
  gainDb: -6,
  delaySeconds: 0.0042,
  resonances: [
    { hz: 55, gainDb: 11, q: 1 },
    { hz: 250, gainDb: -6, q: 3 },
    { hz: 800, gainDb: 7, q: 2 },
    { hz: 6300, gainDb: 5, q: 2 },
    { hz: 18000, gainDb: -3, q: 0.5 },
  ],
};

/** Bilinear transform of (s² + s·A/q + 1)/(s² + s/(A·q) + 1), where A² is the gain at `hz`. */
function designResonance({ hz, gainDb, q }: Resonance, sampleRateHz: number): Biquad {
  const radians = (2 * Math.PI * hz) / sampleRateHz;
  const rootGain = convertDbToAmplitude(gainDb / 2);
  const zeroDamping = (Math.sin(radians) * rootGain) / (2 * q);
  const poleDamping = Math.sin(radians) / (2 * q * rootGain);
  return {
    gain: (1 + zeroDamping) / (1 + poleDamping),
    b1: (-2 * Math.cos(radians)) / (1 + zeroDamping),
    b2: (1 - zeroDamping) / (1 + zeroDamping),
    a1: (-2 * Math.cos(radians)) / (1 + poleDamping),
    a2: (1 - poleDamping) / (1 + poleDamping),
  };
}

type SampleFilter = (input: number) => number;

function createBiquadFilter({ gain, b1, b2, a1, a2 }: Biquad): SampleFilter {
  let state1 = 0;
  let state2 = 0;
  return (input) => {
    const output = input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return gain * output;
  };
}

function createDelay(sampleCount: number): SampleFilter {
  const ring = new Float32Array(sampleCount);
  let index = 0;
  return (input) => {
    const output = ring[index];
    ring[index] = input;
    index = (index + 1) % sampleCount;
    return output;
  };
}

function createSpeakerFilter(response: SpeakerResponse, sampleRateHz: number): SampleFilter {
  const gain = convertDbToAmplitude(response.gainDb);
  const filters = [
    createDelay(Math.round(response.delaySeconds * sampleRateHz)),
    ...response.resonances.map((resonance) =>
      createBiquadFilter(designResonance(resonance, sampleRateHz)),
    ),
  ];
  return (input) => filters.reduce((sample, applyFilter) => applyFilter(sample), gain * input);
}

/** The result turns one stereo frame into the sample of a microphone at the driver's seat. */
export function createCarCabin(sampleRateHz: number): (left: number, right: number) => number {
  const filterLeft = createSpeakerFilter(LEFT_RESPONSE, sampleRateHz);
  const filterRight = createSpeakerFilter(RIGHT_RESPONSE, sampleRateHz);
  return (left, right) => filterLeft(left) + filterRight(right);
}
