import { DEFAULT_GENERATOR_SETTINGS } from '../generator/generatorSettings';
import type { GeneratorStore } from '../generatorStore';
import type { JobStore } from './jobStore';

interface Dependencies {
  generator: GeneratorStore;
  job: JobStore;
}

/** Plays pink noise on the job's selected side, with the generator's level and cuts. */
export class NoisePlayer {
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** See `GeneratorStore.play`. */
  playNoise(): Promise<boolean> {
    const { generator, job } = this.dependencies;
    generator.drafts.commitAllDrafts();
    job.update({ noise: generator.settings });
    return generator.play({ waveform: 'pink', side: job.values.side });
  }

  toggleNoise(): void {
    const { generator } = this.dependencies;
    if (generator.isActive) void generator.stop();
    else if (generator.drafts.isValid) void this.playNoise();
  }

  /**
   * After a restart, gives the generator the level and cuts of the job's latest measurement. With
   * the defaults, "after" would be measured at another level, and a tweeter without its low cut.
   */
  restoreSettings(): void {
    const { generator, job } = this.dependencies;
    const { noise } = job.values;
    if (!noise || generator.isActive || generator.settings !== DEFAULT_GENERATOR_SETTINGS) return;
    const { levelDbfs, isLowCutOn, lowCutHz, isHighCutOn, highCutHz } = noise;
    generator.update({
      levelDbfs,
      ...(isLowCutOn && { isLowCutOn, lowCutHz }),
      ...(isHighCutOn && { isHighCutOn, highCutHz }),
    });
  }
}
