import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

export const SOUNDTRACK_RATE_HZ = 48000;
/** Text and bars of the dark theme exceed this value in the green channel; its grid does not. */
export const BRIGHT_THRESHOLD = 110;

/** Decodes the audio track of MP4 `bytes` in the page. */
export async function decodeSoundtrack(page, bytes) {
  const base64 = await page.evaluate(
    async ([encoded, sampleRateHz]) => {
      const { buffer } = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
      const audio = await new OfflineAudioContext(1, 1, sampleRateHz).decodeAudioData(buffer);
      const sampleBytes = new Uint8Array(audio.getChannelData(0).buffer);
      return btoa(Array.from(sampleBytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    [bytes.toString('base64'), SOUNDTRACK_RATE_HZ],
  );
  return new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
}

/** The decoder configuration and the encoded frames of MP4 `bytes`. Timestamps are microseconds. */
export async function readVideoTrack(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const chunks = [];
  for await (const { type, microsecondTimestamp, data } of new EncodedPacketSink(track).packets()) {
    chunks.push({ type, timestamp: microsecondTimestamp, data: Uint8Array.from(data) });
  }
  const config = await track.getDecoderConfig();
  return { config: { ...config, description: Uint8Array.from(config.description) }, chunks };
}

/**
 * Decodes every frame in the page. `regions` maps names to [x, y, width, height] in pixels. Each
 * frame has `seconds` and, per region, a mask with "1" for a bright pixel and "0" for a dark one.
 */
export async function decodeFrameMasks(page, track, regions) {
  return page.evaluate(
    async ([{ config, chunks }, regionEntries, threshold]) => {
      const canvas = new OffscreenCanvas(config.codedWidth, config.codedHeight);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      const frames = [];
      const decoder = new VideoDecoder({
        error: reportError,
        output(videoFrame) {
          const frame = { seconds: videoFrame.timestamp / 1e6 };
          context.drawImage(videoFrame, 0, 0);
          videoFrame.close();
          for (const [name, rect] of regionEntries) {
            const pixels = new Uint32Array(context.getImageData(...rect).data.buffer);
            frame[name] = pixels.map((pixel) => ((pixel >> 8) & 0xff) > threshold).join('');
          }
          frames.push(frame);
        },
      });
      decoder.configure(config);
      for (const chunk of chunks) decoder.decode(new EncodedVideoChunk(chunk));
      await decoder.flush();
      return frames;
    },
    [track, Object.entries(regions), BRIGHT_THRESHOLD],
  );
}

/** The amplitude at `hz` in each consecutive window of `windowSeconds`. */
export function measureAmplitudes(samples, hz, windowSeconds) {
  const windowSize = Math.round(windowSeconds * SOUNDTRACK_RATE_HZ);
  return Array.from({ length: Math.floor(samples.length / windowSize) }, (_, windowIndex) => {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < windowSize; index++) {
      const phase = (2 * Math.PI * hz * index) / SOUNDTRACK_RATE_HZ;
      real += samples[windowIndex * windowSize + index] * Math.cos(phase);
      imaginary += samples[windowIndex * windowSize + index] * Math.sin(phase);
    }
    return (2 * Math.hypot(real, imaginary)) / windowSize;
  });
}
