import type { ClipEncoderModule } from '../../../modules/audio-io/types';
import type { ClipEncoder, ClipOptions, ClipWriter } from '../media';
import type { Disk } from './disk';
import { viewSampleBytes } from './sampleBytes';
import { rethrowStorageError, runWrite } from './storageErrors';
import { commitTemporaryFile, getTemporaryFile, tryDeleteFile } from './temporaryFiles';

function createWriter(encoder: ClipEncoderModule, disk: Disk, options: ClipOptions): ClipWriter {
  let hasFrame = false;
  let isFinished = false;
  let finishResult: Promise<void> | null = null;
  return {
    async addAudio(samples) {
      const isAccepted = await runWrite(disk, () => encoder.addAudio(viewSampleBytes(samples)));
      if (isAccepted || isFinished) return;
      isFinished = true;
      options.onFinishedBySystem?.();
    },
    addFrame(rgbaPixels, timeSeconds) {
      // A video track that starts after the audio opens with black, or is shifted by some players.
      const frameTimeSeconds = hasFrame ? timeSeconds : 0;
      hasFrame = true;
      return runWrite(disk, () => encoder.addFrame(rgbaPixels, frameTimeSeconds));
    },
    finish() {
      isFinished = true;
      // A second commit would delete the complete file.
      finishResult ??= runWrite(disk, async () => {
        await encoder.finishClip();
        commitTemporaryFile(disk, options.file);
      });
      return finishResult;
    },
    async cancel() {
      isFinished = true;
      await encoder.cancelClip();
      disk.deleteFile(getTemporaryFile(options.file));
    },
  };
}

export function createClipEncoder(encoder: ClipEncoderModule, disk: Disk): ClipEncoder {
  return {
    async startClip(options) {
      const temporaryFile = getTemporaryFile(options.file);
      try {
        await encoder.startClip(
          disk.getUri(temporaryFile),
          options.widthPx,
          options.heightPx,
          options.framesPerSecond,
          options.videoBitsPerSecond,
          options.sampleRateHz,
        );
      } catch (error) {
        tryDeleteFile(disk, temporaryFile);
        rethrowStorageError(disk, error);
      }
      return createWriter(encoder, disk, options);
    },
  };
}
