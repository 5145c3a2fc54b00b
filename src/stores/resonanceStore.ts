import { makeAutoObservable, observableRef } from 'mobx';

import type { SpectrumFrame } from '../measurement/frameReader';
import { ResonanceFinder } from '../measurement/resonances/resonanceFinder';
import type { Resonance } from '../measurement/resonances/resonanceList';
import type { Drawing } from '../render/painter';
import { drawResonances, type ResonanceScene } from '../render/resonances/drawResonances';
import type { AnalysisStore } from './analysisStore';
import type { GeneratorStore } from './generatorStore';
import type { MicrophoneStore } from './microphoneStore';
import { OwnToneLog } from './resonances/ownToneLog';
import { SpectrumStore } from './resonances/spectrumStore';
import { getPlayingSineHz, TestTone } from './resonances/testTone';
import type { SettingsStore } from './settingsStore';

interface Dependencies {
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  generator: GeneratorStore;
}

/** Fundamentals before harmonics, then the latest onset, then the greatest height. */
function comparePriority(first: Resonance, second: Resonance): number {
  return (
    Number(first.harmonic !== null) - Number(second.harmonic !== null) ||
    second.onsetSeconds - first.onsetSeconds ||
    second.heightDb - first.heightDb
  );
}

/** The resonances heard since the Resonances screen was first opened. Nothing is stored. */
export class ResonanceStore {
  readonly drawing: Drawing = (painter, bounds) => drawResonances(painter, bounds, this.getScene());
  readonly spectrum: SpectrumStore;
  /** Replaced after each frame. A resonance keeps its index. */
  rows: readonly Resonance[] = [];
  private readonly dependencies: Dependencies;
  private readonly finder = new ResonanceFinder();
  private readonly ownTones = new OwnToneLog();
  private isListening = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.spectrum = new SpectrumStore(dependencies);
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      drawing: false,
      rows: observableRef,
    });
    dependencies.microphone.events.on('closed', () => this.finishRun());
  }

  get isEmpty(): boolean {
    return this.rows.length === 0;
  }

  /** The resonance that began most recently, harmonics aside. */
  get latest(): Resonance | null {
    return this.rowsByPriority[0] ?? null;
  }

  /** From the first call on, every run is analyzed, whichever screen is open. */
  startListening(): void {
    if (this.isListening) return;
    this.isListening = true;
    this.dependencies.analysis.events.on('fixedSpectrum', (frame) => this.addFrame(frame));
  }

  /** Observes every frame; see `SpectrumStore.getScene`. */
  getScene(): ResonanceScene {
    return { ...this.spectrum.getScene(), markers: this.rowsByPriority };
  }

  clearRows(): void {
    this.finder.clearResonances();
    this.rows = [];
  }

  createTestTone({ frequencyHz }: Resonance): TestTone {
    return new TestTone(this.dependencies.generator, frequencyHz);
  }

  private get rowsByPriority(): Resonance[] {
    return [...this.rows].sort(comparePriority);
  }

  private addFrame(frame: SpectrumFrame): void {
    const { finder, ownTones } = this;
    const playingHz = getPlayingSineHz(this.dependencies.generator);
    ownTones.advanceTime(frame.hopSamples / frame.sampleRateHz, playingHz);
    finder.addFrame(frame, { epochMs: Date.now(), ownTonesHz: ownTones.frequenciesHz });
    this.rows = finder.getResonances();
    this.spectrum.addFrame(frame);
  }

  private finishRun(): void {
    this.finder.finishRun();
    this.rows = this.finder.getResonances();
  }
}
