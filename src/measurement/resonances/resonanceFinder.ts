import type { SpectrumFrame } from '../frameReader';
import { detectModes } from './modeDetector';
import { ResonanceList, type FrameContext, type Resonance } from './resonanceList';
import { SpectrumHistory } from './spectrumHistory';
import { ToneDetector } from './toneDetector';

/** The long-term average changes slowly, so it is searched only in every third frame. */
const MODE_INTERVAL_FRAMES = 3;
/** Added to the clock between runs, so that what sounds after a pause is a new occurrence. */
const PAUSE_SECONDS = 1;

interface Run {
  history: SpectrumHistory;
  toneDetector: ToneDetector;
}

function createRun(firstFrame: SpectrumFrame): Run {
  const history = new SpectrumHistory(firstFrame);
  return { history, toneDetector: new ToneDetector(history) };
}

/** Turns the engine's fixed spectra into a list of resonances. */
export class ResonanceFinder {
  private readonly list = new ResonanceList();
  private run: Run | null = null;
  private frameCount = 0;
  private timeSeconds = 0;

  getResonances(): Resonance[] {
    return this.list.getResonances();
  }

  /** Frames must be consecutive and of one sample rate until the next `finishRun`. */
  addFrame(frame: SpectrumFrame, context: FrameContext): void {
    this.run ??= createRun(frame);
    const { history, toneDetector } = this.run;
    history.addFrame(frame.powers);
    this.frameCount++;
    this.timeSeconds += history.hopSeconds;
    const tones = toneDetector.detectTones(this.timeSeconds);
    const modes = this.frameCount % MODE_INTERVAL_FRAMES === 0 ? detectModes(history, tones) : [];
    this.list.applyUpdate({
      ...context,
      timeSeconds: this.timeSeconds,
      detections: [...tones, ...modes],
      getRecentPower: (hz) => history.getRecentPower(Math.round(hz / history.binWidthHz)),
    });
  }

  /** Discards the spectra and keeps the list. */
  finishRun(): void {
    this.run = null;
    this.timeSeconds += PAUSE_SECONDS;
    this.list.endOccurrences();
  }

  /** Also discards the spectra, so that only new sound is listed afterwards. */
  clearResonances(): void {
    this.run = null;
    this.list.clearEntries();
  }
}
