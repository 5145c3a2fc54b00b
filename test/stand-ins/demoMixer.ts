import { convertDbToAmplitude } from '../../src/dsp/decibels';
import { createRandom } from '../../src/dsp/random';
import { clampValue } from '../../src/dsp/range';
import type { StereoGains } from '../../src/platform/audio';
import { createCarCabin } from './carCabin';
import { DEMO_SAMPLE_RATE_HZ } from './demoMusic';

/** Keeps the music far under pink noise at −20 dBFS in every band, as a measurement needs. */
const MUSIC_GAIN = convertDbToAmplitude(-30);
const MUSIC_FADE_SECONDS = 0.2;
const SELF_NOISE_AMPLITUDE = convertDbToAmplitude(-85);

class RampedGain {
  private value: number;
  private step = 0;
  private remainingSampleCount = 0;

  constructor(value: number) {
    this.value = value;
  }

  startRamp(target: number, seconds: number): void {
    this.remainingSampleCount = Math.max(1, Math.round(seconds * DEMO_SAMPLE_RATE_HZ));
    this.step = (target - this.value) / this.remainingSampleCount;
  }

  getNextValue(): number {
    if (this.remainingSampleCount > 0) {
      this.remainingSampleCount--;
      this.value += this.step;
    }
    return this.value;
  }
}

/** The demo input's signal: quiet music or, during playback, the generator in a car cabin. */
export class DemoMixer {
  private readonly filterCabin = createCarCabin(DEMO_SAMPLE_RATE_HZ);
  private readonly getRandom = createRandom(1);
  private readonly musicGain = new RampedGain(MUSIC_GAIN);
  private playback: {
    samples: Float32Array;
    index: number;
    leftGain: RampedGain;
    rightGain: RampedGain;
  } | null = null;

  /** `samples` have the demo's rate, since the generator follows the capture rate. */
  startPlayback(samples: Float32Array): void {
    this.playback = {
      samples,
      index: 0,
      leftGain: new RampedGain(0),
      rightGain: new RampedGain(0),
    };
    this.musicGain.startRamp(0, MUSIC_FADE_SECONDS);
  }

  setPlaybackGains(gains: StereoGains, rampSeconds: number): void {
    this.playback?.leftGain.startRamp(gains.left, rampSeconds);
    this.playback?.rightGain.startRamp(gains.right, rampSeconds);
  }

  stopPlayback(): void {
    this.playback = null;
    this.musicGain.startRamp(MUSIC_GAIN, MUSIC_FADE_SECONDS);
  }

  /** Replaces a block of music with the microphone's signal, which clips at full scale. */
  mixBlock(block: Float32Array): void {
    for (let index = 0; index < block.length; index++) {
      const music = block[index] * this.musicGain.getNextValue();
      const selfNoise = SELF_NOISE_AMPLITUDE * (this.getRandom() - 0.5);
      block[index] = clampValue(music + selfNoise + this.getNextCabinSample(), -1, 1);
    }
  }

  private getNextCabinSample(): number {
    const { playback } = this;
    if (!playback) return 0;
    const sample = playback.samples[playback.index++ % playback.samples.length];
    return this.filterCabin(
      sample * playback.leftGain.getNextValue(),
      sample * playback.rightGain.getNextValue(),
    );
  }
}
