// Signals for the resonance finder, from their definitions.
import { createRandom } from '../../src/dsp/random';
import { concatenateSignals, renderSignal } from './signals';
import { getRmsLevelDbfs } from './waveforms';

/** Aperiodic pink noise: white noise through first-order low-passes two octaves apart. */
export function createRandomPinkNoise({ seed, seconds, levelDbfs = -30, sampleRateHz = 48000 }) {
  const getRandom = createRandom(seed);
  const sampleCount = Math.round(seconds * sampleRateHz);
  const white = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) white[index] = getRandom() - 0.5;
  const samples = new Float32Array(sampleCount);
  for (let cornerHz = 5; cornerHz < sampleRateHz; cornerHz *= 4) {
    const coefficient = -Math.expm1((-2 * Math.PI * cornerHz) / sampleRateHz);
    const gain = 1 / Math.sqrt(cornerHz);
    let state = 0;
    for (let index = 0; index < sampleCount; index++) {
      state += coefficient * (white[index] - state);
      samples[index] += gain * state;
    }
  }
  const scale = 10 ** ((levelDbfs - getRmsLevelDbfs(samples.subarray(0, sampleRateHz))) / 20);
  for (let index = 0; index < sampleCount; index++) samples[index] *= scale;
  return samples;
}

/** A sine that passes `levelDbfs` at `atSeconds`, and stops growing at full scale. */
export function createRing({ hz, dbPerSecond, atSeconds, ...options }) {
  return renderSignal(options, (time) => {
    const gainDb = Math.min(-options.levelDbfs, dbPerSecond * (time - atSeconds));
    return 10 ** (gainDb / 20) * Math.sin(2 * Math.PI * hz * time);
  });
}

/** The peaking filter of the Audio EQ Cookbook. */
export function applyRoomMode(samples, { hz, gainDb, q, sampleRateHz = 48000 }) {
  const amplitude = 10 ** (gainDb / 40);
  const radians = (2 * Math.PI * hz) / sampleRateHz;
  const alpha = Math.sin(radians) / (2 * q);
  const a0 = 1 + alpha / amplitude;
  const a1 = (-2 * Math.cos(radians)) / a0;
  const a2 = (1 - alpha / amplitude) / a0;
  const b0 = (1 + alpha * amplitude) / a0;
  const b2 = (1 - alpha * amplitude) / a0;
  const output = new Float64Array(samples.length);
  for (let index = 2; index < samples.length; index++) {
    const feedForward = b0 * samples[index] + a1 * samples[index - 1] + b2 * samples[index - 2];
    output[index] = feedForward - a1 * output[index - 1] - a2 * output[index - 2];
  }
  return new Float32Array(output);
}

/** Sixty random reflections that decay by 60 dB in 0.6 s, without direct sound. */
export function applyReverberation(samples, seed) {
  const getRandom = createRandom(seed);
  const output = new Float32Array(samples.length);
  for (let reflection = 0; reflection < 60; reflection++) {
    const delaySeconds = 0.25 * getRandom();
    const gain = 0.3 * Math.sign(getRandom() - 0.5) * 10 ** ((-3 * delaySeconds) / 0.6);
    const delaySamples = Math.round(48000 * delaySeconds);
    for (let index = delaySamples; index < samples.length; index++) {
      output[index] += gain * samples[index - delaySamples];
    }
  }
  return output;
}

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11, 12];
const NOTE_FADE_SECONDS = 0.02;
const REPEAT_PROBABILITY = 0.25;

function createNote({ hz, vibratoHz, vibratoCents, vibratoPhase, harmonicCount, ...options }) {
  const modulationIndex = (hz * (2 ** (vibratoCents / 1200) - 1)) / vibratoHz;
  return renderSignal(options, (time) => {
    const vibrato = modulationIndex * Math.sin(2 * Math.PI * vibratoHz * time + vibratoPhase);
    const phase = 2 * Math.PI * hz * time + vibrato;
    let sample = 0;
    for (let order = 1; order <= harmonicCount; order++) sample += Math.sin(order * phase) / order;
    return sample * Math.min(1, Math.min(time, options.seconds - time) / NOTE_FADE_SECONDS);
  });
}

/** Random notes of the major scale on `rootHz`, with vibrato. Notes are often repeated. */
export function createMelody({ seed, seconds, rootHz, noteSeconds, ...noteOptions }) {
  const getRandom = createRandom(seed);
  let hz = rootHz;
  const notes = Array.from({ length: Math.ceil(seconds / noteSeconds) }, () => {
    const degree = Math.floor(getRandom() * MAJOR_SCALE_SEMITONES.length);
    if (getRandom() > REPEAT_PROBABILITY) hz = rootHz * 2 ** (MAJOR_SCALE_SEMITONES[degree] / 12);
    const vibratoPhase = 2 * Math.PI * getRandom();
    return createNote({ ...noteOptions, hz, vibratoPhase, seconds: noteSeconds });
  });
  return concatenateSignals(...notes);
}
