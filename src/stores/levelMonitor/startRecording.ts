import type { RowRecorder } from '../../measurement/levelMonitor/rowRecorder';
import type { MeterInterval } from '../../measurement/meter/intervalQueue';
import type { Unsubscribe } from '../../platform/subscription';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';

const TICK_INTERVAL_MS = 1000;

interface RecordingOptions {
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  /** Called once a second, also while analysis is stopped. */
  onTick(): void;
  /** Called on Stop or a pause, after the run's last row. */
  onRunFinished(): void;
}

/** Feeds the analysis and a timer to `recorder`, until the returned function is called. */
export function startRecording(
  recorder: RowRecorder,
  { microphone, analysis, onTick, onRunFinished }: RecordingOptions,
): Unsubscribe {
  // A copy, so that no observable is read per interval.
  let { sampleRateHz } = analysis;
  const updateSampleRate = (): void => void (sampleRateHz = analysis.sampleRateHz);
  const addInterval = (interval: MeterInterval): void =>
    recorder.addInterval(interval, sampleRateHz);
  const addGap = (sampleCount: number): void => recorder.addGap(sampleCount, sampleRateHz);
  function finishRun(): void {
    recorder.finishRun();
    onRunFinished();
  }

  analysis.events.on('meterInterval', addInterval).on('gap', addGap);
  microphone.events.on('opened', updateSampleRate).on('closed', finishRun);
  const timer = setInterval(() => {
    recorder.handleTick();
    onTick();
  }, TICK_INTERVAL_MS);
  return () => {
    analysis.events.off('meterInterval', addInterval).off('gap', addGap);
    microphone.events.off('opened', updateSampleRate).off('closed', finishRun);
    clearInterval(timer);
  };
}
