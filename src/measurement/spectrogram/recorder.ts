import type { WindowName } from '../../dsp/windows';
import type { StageBank } from '../bands/stageBank';
import type { SampleHistory } from '../../dsp/sampleHistory';
import type { SpectrumFrame } from '../frameReader';
import { createRowFormat, SpectrogramHistory, type RowFormat } from './history';
import { Timeline } from './timeline';

interface RowSource {
  frame: SpectrumFrame;
  format: RowFormat;
  /** A view of the stored bins of `frame.powers`. */
  powers: Float32Array;
}

/** Fills a history from the `block`, `gap` and `traceSpectrum` events of one engine. */
export class SpectrogramRecorder {
  readonly history: SpectrogramHistory;
  /** The newest time that rows cover. It advances with every block, not once per row. */
  liveTime = 0;
  private readonly input: SampleHistory;
  private readonly timeline = new Timeline();
  private source: RowSource | null = null;
  private latestCenterIndex = 0;

  /** `stageBank` belongs to an engine that has not processed any samples. */
  constructor(stageBank: StageBank) {
    const [inputStage] = stageBank.stages;
    this.input = inputStage.history;
    this.history = new SpectrogramHistory(inputStage.sampleRateHz);
  }

  addBlock(sampleCount: number): void {
    const { timeline, source } = this;
    timeline.addBlock(sampleCount, this.input.endIndex);
    if (!source) return;
    // The newest window ended less than a hop ago, and its row ends half a hop after its center.
    const delaySamples = (source.frame.fftSize + source.frame.hopSamples) / 2;
    this.liveTime = Math.max(this.liveTime, timeline.endTime - delaySamples);
  }

  addGap(sampleCount: number): void {
    this.timeline.addGap(sampleCount);
  }

  addFrame(frame: SpectrumFrame, windowName: WindowName): void {
    // The engine replaces the frame object when the FFT size or the window changes.
    if (this.source?.frame !== frame) {
      const format = createRowFormat(frame.fftSize, frame.sampleRateHz, windowName);
      this.source = { frame, format, powers: frame.powers.subarray(0, format.binCount) };
    }
    const centerIndex = frame.endIndex - frame.fftSize / 2;
    // The first frames of a larger FFT cover time that is already recorded.
    if (centerIndex - frame.hopSamples / 2 < this.latestCenterIndex) return;
    this.latestCenterIndex = centerIndex;
    const centerTime = this.timeline.convertIndexToTime(centerIndex);
    this.history.addRow(centerTime, this.source.format, this.source.powers);
  }
}
