import type { ClipEncoderModule } from '../../modules/audio-io/types';
import { MemoryDisk } from './memoryDisk';

/** The native clip module. It records its input and creates an empty file on `disk`. */
export class ScriptedClipEncoder implements ClipEncoderModule {
  readonly disk = new MemoryDisk();
  formatArguments: number[] = [];
  readonly samples: number[] = [];
  readonly frameTimesSeconds: number[] = [];
  isFinished = false;
  /** While set, every call but `cancelClip` rejects with it. */
  error: Error | null = null;

  async startClip(fileUri: string, ...formatArguments: number[]) {
    this.disk.contentsByPath.set(fileUri.replace('file:///', ''), Buffer.alloc(0));
    if (this.error) throw this.error;
    this.formatArguments = formatArguments;
  }

  async addAudio(sampleBytes: Uint8Array) {
    if (this.error) throw this.error;
    if (!this.isFinished) this.samples.push(...new Float32Array(sampleBytes.slice().buffer));
    return !this.isFinished;
  }

  async addFrame(_rgbaPixels: Uint8Array, timeSeconds: number) {
    if (this.error) throw this.error;
    this.frameTimesSeconds.push(timeSeconds);
  }

  async finishClip() {
    if (this.error) throw this.error;
    this.isFinished = true;
  }

  async cancelClip() {
    this.isFinished = true;
  }
}
