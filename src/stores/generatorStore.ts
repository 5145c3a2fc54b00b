import { compareShallow, makeAutoObservable, observableRef, reaction, when } from 'mobx';

import type { AudioDevice, AudioEvent } from '../platform/audio';
import type { AppState, Platform } from '../platform/platform';
import type { FileExporter } from '../storage/fileExport';
import type { AnalysisStore } from './analysisStore';
import {
  DEFAULT_GENERATOR_SETTINGS,
  getStereoGains,
  mergeSettings,
  type GeneratorSettings,
} from './generator/generatorSettings';
import { NumberDrafts } from './generator/numberDrafts';
import { OutputMonitor } from './generator/outputMonitor';
import { SignalPlayer } from './generator/signalPlayer';
import { getSignalSpec } from './generator/signalSpec';
import { WavExport } from './generator/wavExport';
import type { MicrophoneStore } from './microphoneStore';
import type { LocalizedText, NoticeStore } from './noticeStore';

export const WARNING_LEVEL_DBFS = -6;
const STOP_EVENTS: readonly AudioEvent[] = ['interrupted', 'systemReset', 'outputChanged'];

const getOutputChangedText: LocalizedText = ({ t }) => t('generator.notices.outputChanged');
const getPlayFailedText: LocalizedText = ({ t }) => t('generator.notices.playFailed');

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  exporter: FileExporter;
}

/** The signal generator: its settings, and the rules for when it plays. Nothing is stored. */
export class GeneratorStore {
  readonly drafts = new NumberDrafts((name, value) => this.update({ [name]: value }));
  readonly output: OutputMonitor;
  private readonly dependencies: Dependencies;
  private readonly player: SignalPlayer;
  private readonly wavExport: WavExport;
  private userSettings = DEFAULT_GENERATOR_SETTINGS;
  /** Replaces `userSettings` from `play(overrides)` until the next stop. */
  private temporarySettings: GeneratorSettings | null = null;
  private isInBackground = false;
  /** Set while Resume also restarts the generator, with the output that it last played on. */
  private suspension: { output: AudioDevice | null } | null = null;

  constructor(dependencies: Dependencies) {
    const { platform, microphone, analysis } = dependencies;
    this.dependencies = dependencies;
    this.output = new OutputMonitor(platform);
    this.player = new SignalPlayer(platform.audio);
    this.wavExport = new WavExport(dependencies);
    makeAutoObservable<this, 'dependencies' | 'suspension' | 'userSettings' | 'temporarySettings'>(
      this,
      {
        dependencies: false,
        suspension: false,
        userSettings: observableRef,
        temporarySettings: observableRef,
      },
    );
    platform.audio.subscribeToEvents((event) => this.handleAudioEvent(event));
    platform.device.subscribeToAppState((state) => this.handleAppState(state));
    // A browser reveals the output's name only after the first capture.
    microphone.events.on('opened', () => void this.output.refresh());
    microphone.events.on('resumed', (reason) => {
      if (reason === 'background') void this.resumePlayback();
    });
    reaction(
      () => microphone.status,
      (status) => {
        if (status === 'stopped') this.suspension = null;
      },
    );
    reaction(
      () => analysis.sampleRateHz,
      () => {
        if (this.isActive) this.applySettings();
      },
    );
  }

  /** What plays now, or what `play()` would play. */
  get settings(): GeneratorSettings {
    return this.temporarySettings ?? this.userSettings;
  }

  /** True from `play` until any stop, including the time in which a signal is built. */
  get isActive(): boolean {
    return this.player.status !== 'stopped';
  }

  /** True while a signal is audible. Briefly false between two different signals. */
  get isPlaying(): boolean {
    return this.player.status === 'ramping' || this.isSteady;
  }

  /** True while the signal is at its full level, with no change in progress. */
  get isSteady(): boolean {
    return this.player.status === 'steady';
  }

  get isLevelHigh(): boolean {
    return this.settings.levelDbfs > WARNING_LEVEL_DBFS;
  }

  get isSineBelowLowCut(): boolean {
    const { waveform, frequencyHz, isLowCutOn, lowCutHz } = this.settings;
    return waveform === 'sine' && isLowCutOn && frequencyHz < lowCutHz;
  }

  get buildProgress(): number | null {
    return this.player.buildProgress;
  }

  get saveProgress(): number | null {
    return this.wavExport.progress;
  }

  /** Applies the user's `changes`, also while playing. Ignored if a number is out of range. */
  update(changes: Partial<GeneratorSettings>): void {
    const merged = mergeSettings(this.settings, changes);
    if (!merged || compareShallow(merged, this.settings)) return;
    this.drafts.discardDrafts(Object.keys(changes));
    this.userSettings = merged;
    this.temporarySettings = null;
    if (this.isActive) this.applySettings();
  }

  /**
   * Plays the user's settings, with `overrides` until the next stop. Resolves to true once the
   * signal has faded in, and to false if it was stopped first, failed or is out of range.
   */
  async play(overrides?: Partial<GeneratorSettings>): Promise<boolean> {
    const merged = mergeSettings(this.userSettings, overrides ?? {});
    if (!merged || this.isInBackground) return false;
    this.temporarySettings = overrides ? merged : null;
    this.suspension = null;
    this.applySettings();
    await when(() => this.isSteady || !this.isActive);
    return this.isSteady;
  }

  /** Fades out. Resolves when the output is silent. */
  stop(): Promise<void> {
    this.clearPlaybackState();
    return this.player.stopWithFade();
  }

  /** The action of a Play or Stop button. A number that is still being typed is applied first. */
  togglePlayback(): void {
    if (this.isActive) {
      void this.stop();
    } else if (this.drafts.isValid) {
      this.drafts.commitAllDrafts();
      void this.play();
    }
  }

  async saveWav(): Promise<void> {
    if (!this.drafts.isValid) return;
    this.drafts.commitAllDrafts();
    await this.wavExport.saveFile(this.settings, this.dependencies.analysis.sampleRateHz);
  }

  private applySettings(): void {
    const { analysis, notices } = this.dependencies;
    const spec = getSignalSpec(this.settings, analysis.sampleRateHz);
    this.player.playSignal(spec, getStereoGains(this.settings)).catch((error) => {
      console.warn('Playback failed', error);
      notices.showFailure(getPlayFailedText);
      void this.stop();
    });
  }

  private clearPlaybackState(): void {
    this.temporarySettings = null;
    this.suspension = null;
  }

  private handleAudioEvent(event: AudioEvent): void {
    if (!STOP_EVENTS.includes(event)) return;
    this.clearPlaybackState();
    if (!this.isActive) return;
    void this.player.stopImmediately();
    if (event === 'outputChanged') this.dependencies.notices.showFailure(getOutputChangedText);
  }

  private handleAppState(state: AppState): void {
    this.isInBackground = state === 'background';
    if (!this.isInBackground || !this.isActive) return;
    // MicrophoneStore subscribed first, so it has already paused. A temporary signal belongs to
    // a measurement that the pause has ended.
    const canResume =
      this.dependencies.microphone.pauseReason === 'background' && !this.temporarySettings;
    void this.stop();
    if (canResume) this.suspension = { output: this.output.device };
  }

  private async resumePlayback(): Promise<void> {
    if (!this.suspension) return;
    // A suspended app may have missed the `outputChanged` event.
    await this.output.refresh();
    const { suspension } = this;
    if (!suspension) return;
    this.suspension = null;
    if (this.output.isRoutedTo(suspension.output)) await this.play();
    else this.dependencies.notices.showFailure(getOutputChangedText);
  }
}
