import {
  AudioSample,
  AudioSampleSource,
  getFirstEncodableAudioCodec,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import type { ClipOptions, ClipWriter } from '../media';
import { TaskQueue } from '../taskQueue';
import { deleteFile, openWritable } from './privateFiles';
import { rethrowStorageError } from './storageErrors';

const AUDIO_BITS_PER_SECOND = 128_000;

export async function startClip(options: ClipOptions): Promise<ClipWriter> {
  const { file, widthPx, heightPx, framesPerSecond, sampleRateHz } = options;
  const audioFormat = { numberOfChannels: 1, sampleRate: sampleRateHz };
  // Some builds of Chromium have no AAC encoder.
  const audioCodec = await getFirstEncodableAudioCodec(['aac', 'opus'], audioFormat);
  if (!audioCodec) throw new Error(`no AAC or Opus encoder for sampleRateHz=${sampleRateHz}`);
  const audio = new AudioSampleSource({ codec: audioCodec, bitrate: AUDIO_BITS_PER_SECOND });
  const video = new VideoSampleSource({ codec: 'avc', bitrate: options.videoBitsPerSecond });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(await openWritable(file)),
  });
  output.addVideoTrack(video);
  output.addAudioTrack(audio);
  await output.start();
  // Callers do not await `addAudio`, and a source takes one sample at a time.
  const audioQueue = new TaskQueue();
  let sampleCount = 0;

  return {
    addAudio(samples) {
      const timestamp = sampleCount / sampleRateHz;
      const sample = new AudioSample({
        ...audioFormat,
        format: 'f32',
        data: samples.slice(),
        timestamp,
      });
      sampleCount += samples.length;
      return audioQueue
        .enqueueTask(() => audio.add(sample))
        .catch(rethrowStorageError)
        .finally(() => sample.close());
    },
    addFrame(rgbaPixels, timeSeconds) {
      const sample = new VideoSample(rgbaPixels, {
        format: 'RGBX',
        codedWidth: widthPx,
        codedHeight: heightPx,
        timestamp: timeSeconds,
        duration: 1 / framesPerSecond,
      });
      return video
        .add(sample)
        .catch(rethrowStorageError)
        .finally(() => sample.close());
    },
    finish: () => output.finalize().catch(rethrowStorageError),
    cancel: () => output.cancel().finally(() => deleteFile(file)),
  };
}
