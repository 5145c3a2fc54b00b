import { action, createAtom, makeObservable, observable, observableRef, reaction } from 'mobx';

import type { StageBank } from '../../measurement/bands/stageBank';
import { SpectrogramRecorder } from '../../measurement/spectrogram/recorder';
import type { Recording } from '../../render/spectrogram/scene';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';
import type { SettingsStore } from '../settingsStore';

export interface HistoryDependencies {
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

/**
 * Records whenever the analysis runs. A new engine starts an empty recording, because the
 * calibration of its input does not apply to the rows of the previous one.
 */
export class HistoryStore {
  /** Null before the first Start. Only its identity is observable. */
  recorder: SpectrogramRecorder | null = null;
  hasRows = false;
  private readonly blockAtom = createAtom('spectrogram block');

  constructor({ settings, microphone, analysis }: HistoryDependencies) {
    makeObservable<this, 'replaceRecorder' | 'reportFirstRow'>(this, {
      recorder: observableRef,
      hasRows: observable,
      replaceRecorder: action,
      reportFirstRow: action,
    });
    analysis.events.on('gap', (sampleCount) => this.recorder?.addGap(sampleCount));
    analysis.events.on('traceSpectrum', (frame) => {
      this.recorder?.addFrame(frame, settings.values.window);
    });
    analysis.events.on('block', (samples) => this.addBlock(samples.length));
    // Each engine has its own stage bank, and is replaced only when `captureInfo` changes.
    reaction(
      () => microphone.captureInfo && analysis.stageBank,
      (stageBank) => this.replaceRecorder(stageBank),
    );
  }

  /** A reaction that calls this runs again after every block. */
  getRecording(): Recording | null {
    this.blockAtom.reportObserved();
    return this.recorder;
  }

  /** Seconds since the recording began. Observes every block. */
  getLiveSeconds(): number {
    const recording = this.getRecording();
    return recording ? recording.liveTime / recording.history.sampleRateHz : 0;
  }

  private addBlock(sampleCount: number): void {
    const { recorder } = this;
    if (!recorder) return;
    recorder.addBlock(sampleCount);
    if (!this.hasRows && recorder.history.endRow > 0) this.reportFirstRow();
    this.blockAtom.reportChanged();
  }

  private replaceRecorder(stageBank: StageBank | null): void {
    this.recorder = stageBank && new SpectrogramRecorder(stageBank);
    this.hasRows = false;
  }

  private reportFirstRow(): void {
    this.hasRows = true;
  }
}
