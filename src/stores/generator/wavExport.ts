import { makeAutoObservable } from 'mobx';

import type { Range } from '../../dsp/range';
import { createFileName } from '../../formats/fileName';
import { createWavChunks, encodeStereoPcm } from '../../formats/wav';
import type { FileWriter } from '../../platform/files';
import type { FileExporter } from '../../storage/fileExport';
import type { NoticeStore } from '../noticeStore';
import { runInSlices, waitMilliseconds } from '../timeSlices';
import { getStereoGains, type GeneratorSettings } from './generatorSettings';
import { buildSignal, getSignalSpec, getStandardRateHz } from './signalSpec';

const MIN_FILE_SECONDS = 300;
const FADE_SECONDS = 0.5;
/** The part of the progress bar that each step fills. */
const PROGRESS_RANGES = {
  build: { min: 0, max: 0.1 },
  encode: { min: 0.1, max: 0.2 },
  write: { min: 0.2, max: 1 },
};

interface Dependencies {
  exporter: FileExporter;
  notices: NoticeStore;
}

/** "pink left 20dBFS HP2500". ASCII in every language, since a car's display may lack other glyphs. */
function getFileSubject(settings: GeneratorSettings): string {
  const { waveform, side, levelDbfs } = settings;
  const words: string[] = [waveform, side, `${Math.abs(levelDbfs)}dBFS`];
  if (waveform === 'sine') return [...words, `${settings.frequencyHz}Hz`].join(' ');
  if (settings.isLowCutOn) words.push(`HP${Math.round(settings.lowCutHz)}`);
  if (settings.isHighCutOn) words.push(`LP${Math.round(settings.highCutHz)}`);
  if (waveform === 'sweep') words.push(settings.sweepLaw, `${settings.sweepSeconds}s`);
  return words.join(' ');
}

/** Saves five minutes of a signal, in whole periods, as a 16-bit stereo WAV file. */
export class WavExport {
  /** 0 to 1 while a file is being saved. */
  progress: number | null = null;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** Never rejects: a failure is reported to the user. */
  async saveFile(settings: GeneratorSettings, captureRateHz: number): Promise<void> {
    if (this.progress !== null) return;
    const { exporter, notices } = this.dependencies;
    const fileName = createFileName(getFileSubject(settings), new Date(), 'wav');
    // Car players accept 44.1 and 48 kHz. A noise period lasts as long there as at twice the rate.
    const sampleRateHz = getStandardRateHz(captureRateHz);
    this.progress = 0;
    try {
      await exporter.exportFile(fileName, 'audio/wav', (appendBytes) =>
        this.writeSignal(settings, sampleRateHz, appendBytes),
      );
    } catch (error) {
      notices.showWriteFailure(error);
    } finally {
      this.clearProgress();
    }
  }

  private async writeSignal(
    settings: GeneratorSettings,
    sampleRateHz: number,
    appendBytes: FileWriter['appendBytes'],
  ): Promise<void> {
    const samples = await runInSlices(buildSignal(getSignalSpec(settings, sampleRateHz)), {
      onProgress: (fraction) => this.setProgress(PROGRESS_RANGES.build, fraction),
    });
    const periodPcm =
      samples &&
      (await runInSlices(encodeStereoPcm(samples, getStereoGains(settings)), {
        onProgress: (fraction) => this.setProgress(PROGRESS_RANGES.encode, fraction),
      }));
    if (!periodPcm) throw new Error(`building waveform=${settings.waveform} was cancelled`);
    const periodCount = Math.ceil((MIN_FILE_SECONDS * sampleRateHz) / samples.length);
    // Every pass of a sweep has its own fades, outside the swept range.
    const fadeSeconds = settings.waveform === 'sweep' ? 0 : FADE_SECONDS;
    for (const chunk of createWavChunks({ periodPcm, periodCount, sampleRateHz, fadeSeconds })) {
      await appendBytes(chunk.bytes);
      this.setProgress(PROGRESS_RANGES.write, chunk.progress);
      // The phone writes synchronously, so audio and touch events need a turn of the event loop.
      await waitMilliseconds(0);
    }
  }

  private setProgress({ min, max }: Range, fraction: number): void {
    this.progress = min + fraction * (max - min);
  }

  private clearProgress(): void {
    this.progress = null;
  }
}
