import { makeAutoObservable, observableRef } from 'mobx';

import type { LocalFile } from '../../platform/files';
import type { ClipWriter } from '../../platform/media';
import type { AppState, Platform } from '../../platform/platform';
import type { Size } from '../../render/geometry';
import type { Drawing } from '../../render/painter';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';
import type { SettingsStore } from '../settingsStore';
import { CLIP_FRAMES_PER_SECOND, VIDEO_BITS_PER_SECOND } from './clipLimits';
import { ClipRecording, type EndReason } from './clipRecording';
import { CLIP_PIXEL_RATIO, FrameRenderer } from './frameRenderer';

export interface RecorderDependencies {
  platform: Platform;
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

interface ClipResult {
  endReason: EndReason;
  durationSeconds: number;
}

/** Opens the microphone and the encoder for a clip, and completes or discards its file. */
export class ClipRecorder {
  recording: ClipRecording | null = null;
  private readonly dependencies: RecorderDependencies;
  private appState: AppState = 'foreground';

  constructor(dependencies: RecorderDependencies) {
    const { platform, microphone } = dependencies;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'appState'>(this, {
      dependencies: false,
      appState: false,
      recording: observableRef,
    });
    platform.device.subscribeToAppState((state) => (this.appState = state));
    microphone.events.on('closed', () =>
      this.recording?.endRecording(microphone.pauseReason ? 'interrupted' : 'analysisStopped'),
    );
  }

  /**
   * Resolves when `file` is complete, or to null if the microphone did not start or closed before
   * the encoder was ready. After null or a rejection, no file remains. `size` is in points.
   */
  async recordClip(file: LocalFile, drawing: Drawing, size: Size): Promise<ClipResult | null> {
    const { platform, microphone } = this.dependencies;
    // The app may have left the screen since the tap.
    if (this.appState === 'foreground') await microphone.start();
    const { captureInfo } = microphone;
    const isSessionOpen = (): boolean =>
      microphone.status === 'running' && microphone.captureInfo === captureInfo;
    if (!captureInfo || !isSessionOpen()) return null;
    const writer = await platform.clipEncoder.startClip({
      file,
      widthPx: size.width * CLIP_PIXEL_RATIO,
      heightPx: size.height * CLIP_PIXEL_RATIO,
      framesPerSecond: CLIP_FRAMES_PER_SECOND,
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
      sampleRateHz: captureInfo.sampleRateHz,
      onFinishedBySystem: () => this.recording?.endRecording('interrupted'),
    });
    if (!isSessionOpen()) {
      await writer.cancel();
      return null;
    }
    try {
      const result = await this.feedWriter(writer, drawing, size);
      await writer.finish();
      return result;
    } catch (error) {
      await writer.cancel().catch((cause) => console.warn('ClipWriter.cancel failed', cause));
      throw error;
    } finally {
      this.setRecording(null);
    }
  }

  private async feedWriter(writer: ClipWriter, drawing: Drawing, size: Size): Promise<ClipResult> {
    const { platform, settings, analysis } = this.dependencies;
    const { theme, locale } = settings;
    const { events, sampleRateHz } = analysis;
    const frames = new FrameRenderer(drawing, size, { graphics: platform.graphics, theme, locale });
    try {
      const recording = new ClipRecording({ writer, frames, events, sampleRateHz });
      this.setRecording(recording);
      const endReason = await recording.recordUntilEnd();
      return { endReason, durationSeconds: recording.durationSeconds };
    } finally {
      frames.dispose();
    }
  }

  private setRecording(recording: ClipRecording | null): void {
    this.recording = recording;
  }
}
