import { createPinkNoise } from '../support/signals';

export const DEMO_SAMPLE_RATE_HZ = 48000;
/** A whole number of noise periods, so that the loop has no seam. */
const BEAT_SAMPLES = 32768;
const BEATS_PER_CHORD = 4;
/** MIDI notes of A minor, F, C and G: the bass, then the arpeggio. */
const CHORDS = [
  [33, 57, 64, 69, 72],
  [29, 57, 65, 69, 77],
  [36, 60, 64, 67, 76],
  [31, 59, 62, 67, 74],
];
const HARMONIC_COUNT = 8;

/** Adds a plucked note, whose higher harmonics decay faster. */
function addNote(
  samples: Float32Array,
  startIndex: number,
  length: number,
  midiNote: number,
  amplitude: number,
): void {
  const radiansPerSample = (2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12)) / DEMO_SAMPLE_RATE_HZ;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const decay = Math.exp(-(0.5 + 0.4 * harmonic) / length);
    let gain = amplitude / harmonic;
    for (let index = 0; index < length; index++, gain *= decay) {
      const fade = Math.min(1, index / 200, (length - index) / 2000);
      samples[startIndex + index] += gain * fade * Math.sin(harmonic * radiansPerSample * index);
    }
  }
}

/** Eleven seconds of bass and arpeggios over pink noise. */
export function createDemoMusic(): Float32Array {
  const chordSamples = BEATS_PER_CHORD * BEAT_SAMPLES;
  const samples = createPinkNoise({
    levelDbfs: -34,
    seconds: (CHORDS.length * chordSamples) / DEMO_SAMPLE_RATE_HZ,
  });
  CHORDS.forEach(([bassNote, ...arpeggio], chordIndex) => {
    const startIndex = chordIndex * chordSamples;
    addNote(samples, startIndex, chordSamples, bassNote, 0.05);
    arpeggio.forEach((note, beat) =>
      addNote(samples, startIndex + beat * BEAT_SAMPLES, BEAT_SAMPLES, note, 0.03),
    );
  });
  return samples;
}
