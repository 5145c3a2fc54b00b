import type { FileSystem, LocalFile } from '../../src/platform/files';
import type { ClipEncoder, ClipOptions, ClipWriter, PhotoLibrary } from '../../src/platform/media';

interface MemoryClip {
  options: ClipOptions;
  audioBatches: Float32Array[];
  frameTimesSeconds: number[];
  latestFrame: Uint8Array | null;
  isFinished: boolean;
}

/** Keeps what it is given, and enforces the contract of `ClipWriter` as the native encoders do. */
export class MemoryClipEncoder implements ClipEncoder {
  readonly clips: MemoryClip[] = [];
  /** Each call awaits its hook, which can delay or fail it. */
  readonly hooks: Partial<Record<keyof ClipWriter | 'startClip', () => Promise<void>>> = {};

  constructor(private readonly files: FileSystem) {}

  async startClip(options: ClipOptions): Promise<ClipWriter> {
    const { hooks } = this;
    await hooks.startClip?.();
    const file = await this.files.createWriter(options.file);
    const clip: MemoryClip = {
      options,
      audioBatches: [],
      frameTimesSeconds: [],
      latestFrame: null,
      isFinished: false,
    };
    this.clips.push(clip);
    return {
      async addAudio(samples) {
        clip.audioBatches.push(samples.slice());
        await hooks.addAudio?.();
      },
      async addFrame(rgbaPixels, timeSeconds) {
        if (timeSeconds <= (clip.frameTimesSeconds.at(-1) ?? -1)) {
          throw new Error(`timeSeconds=${timeSeconds} does not rise`);
        }
        clip.frameTimesSeconds.push(timeSeconds);
        clip.latestFrame = rgbaPixels;
        await hooks.addFrame?.();
      },
      async finish() {
        if (!clip.latestFrame || clip.audioBatches.length === 0) throw new Error('empty track');
        await hooks.finish?.();
        clip.isFinished = true;
      },
      cancel: () => file.abort(),
    };
  }
}

export class MemoryPhotoLibrary implements PhotoLibrary {
  readonly savedNames: string[] = [];
  isAllowed = true;
  /** `saveFile` awaits this, as it awaits a permission prompt. A rejection fails the save. */
  beforeSave: () => Promise<void> = async () => {};

  async saveFile({ name }: LocalFile) {
    await this.beforeSave();
    if (!this.isAllowed) return 'denied';
    this.savedNames.push(name);
    return 'saved';
  }
}
