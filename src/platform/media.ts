import type { LocalFile } from './files';

export interface ClipOptions {
  file: LocalFile;
  /** Multiples of 16. */
  widthPx: number;
  heightPx: number;
  framesPerSecond: number;
  videoBitsPerSecond: number;
  sampleRateHz: number;
  /**
   * Called once if the system completed the file early, as iOS does when the app resigns active.
   * The caller then calls `finish`.
   */
  onFinishedBySystem?(): void;
}

/** Writes one MP4 file. Time zero is the first sample passed to `addAudio`. */
export interface ClipWriter {
  /** Appends mono samples without gaps. Copies `samples` before it returns. */
  addAudio(samples: Float32Array): Promise<void>;
  /**
   * Adds opaque RGBA pixels, rows tightly packed. `timeSeconds` rises strictly.
   * The caller waits for the promise before it adds the next frame.
   */
  addFrame(rgbaPixels: Uint8Array, timeSeconds: number): Promise<void>;
  /** Completes the file. Also resolves when the system already completed it in the background. */
  finish(): Promise<void>;
  /** Stops encoding and deletes the partial file. */
  cancel(): Promise<void>;
}

export interface ClipEncoder {
  startClip(options: ClipOptions): Promise<ClipWriter>;
}

export interface PhotoLibrary {
  /** Asks for add-only permission if needed, then copies `file` into the library. */
  saveFile(file: LocalFile): Promise<'saved' | 'denied'>;
}
