import { makeAutoObservable } from 'mobx';

import { clampValue, type Range } from '../../dsp/range';
import { AUDIO_BAND_HZ, getSettingRanges } from '../generator/generatorSettings';
import { WARNING_LEVEL_DBFS, type GeneratorStore } from '../generatorStore';

const INITIAL_LEVEL_DBFS = -40;

/** The frequency of the sine that `generator` plays, or null. */
export function getPlayingSineHz({ isActive, settings }: GeneratorStore): number | null {
  return isActive && settings.waveform === 'sine' ? settings.frequencyHz : null;
}

/** Plays one frequency on the generator, and leaves the user's generator settings as they are. */
export class TestTone {
  readonly frequencyHz: number;
  levelDbfs = INITIAL_LEVEL_DBFS;
  private readonly generator: GeneratorStore;

  constructor(generator: GeneratorStore, frequencyHz: number) {
    const roundedHz = Math.round(10 * frequencyHz) / 10;
    this.generator = generator;
    this.frequencyHz = clampValue(roundedHz, AUDIO_BAND_HZ.min, AUDIO_BAND_HZ.max);
    if (this.isPlaying) this.levelDbfs = generator.settings.levelDbfs;
    makeAutoObservable<this, 'generator'>(this, { generator: false });
  }

  get isPlaying(): boolean {
    return getPlayingSineHz(this.generator) === this.frequencyHz;
  }

  get levelRangeDbfs(): Range {
    return getSettingRanges({ ...this.generator.settings, waveform: 'sine' }).levelDbfs;
  }

  get isLevelHigh(): boolean {
    return this.levelDbfs > WARNING_LEVEL_DBFS;
  }

  setLevel(levelDbfs: number): void {
    this.levelDbfs = levelDbfs;
    if (this.isPlaying) this.playTone();
  }

  togglePlayback(): void {
    if (this.isPlaying) void this.generator.stop();
    else this.playTone();
  }

  private playTone(): void {
    const { frequencyHz, levelDbfs } = this;
    void this.generator.play({ waveform: 'sine', frequencyHz, levelDbfs });
  }
}
