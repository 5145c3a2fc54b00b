import { beforeAll, describe, expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { createTestStores } from '../../../test/stand-ins/testPlatform';
import { getPeak, getRmsLevelDbfs } from '../../../test/support/waveforms';
import { PlatformError } from '../../platform/platformError';

const PERIOD_SAMPLES = 65536;

describe('pink noise on the left at −3 dBFS, saved while capturing at 96 kHz', () => {
  let file;
  let wav;
  let frameCount;

  function readChannel(channelIndex, startFrame, length) {
    return Array.from(
      { length },
      (_, index) => wav.getSample(2 * (startFrame + index) + channelIndex) / 32768,
    );
  }

  beforeAll(async () => {
    const { generator, microphone, platform } = await createTestStores();
    platform.audio.sampleRateHz = 96000;
    await microphone.start();
    generator.update({ side: 'left', levelDbfs: -3 });
    await generator.saveWav();
    [file] = platform.files.sharedFiles;
    wav = new WaveFile(Buffer.concat(file.chunks));
    frameCount = wav.data.samples.length / 4;
  }, 60_000);

  test('is named after its settings', () => {
    expect(file.name).toMatch(/^pink-left-3dBFS_.+\.wav$/);
  });

  test('is 16-bit stereo PCM at 48 kHz', () => {
    expect(wav.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 2,
      sampleRate: 48000,
      byteRate: 192000,
      blockAlign: 4,
      bitsPerSample: 16,
    });
  });

  test('declares its true size', () => {
    const fileSize = file.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    expect([wav.chunkSize, wav.data.chunkSize]).toEqual([fileSize - 8, fileSize - 44]);
  });

  test('holds five minutes of whole periods', () => {
    expect(frameCount / PERIOD_SAMPLES).toBe(Math.ceil((300 * 48000) / PERIOD_SAMPLES));
  });

  test('has its level on the left', () => {
    expect(getRmsLevelDbfs(readChannel(0, 1_000_000, PERIOD_SAMPLES))).toBeWithin(-3, 0.01);
  });

  test('is silent on the right', () => {
    expect(getPeak(readChannel(1, 1_000_000, PERIOD_SAMPLES))).toBe(0);
  });

  test('fades over half a second at both ends', () => {
    expect(getPeak(readChannel(0, 0, 2400))).toBeLessThan(0.1);
    expect(getPeak(readChannel(0, frameCount - 2400, 2400))).toBeLessThan(0.1);
  });
});

test('a full storage is reported and leaves no file', async () => {
  const { generator, notices, settings, platform } = await createTestStores();
  platform.files.writeError = new PlatformError('storageFull', 'no space');
  await generator.saveWav();
  expect(notices.current.getText(settings.locale)).toContain('storage is full');
  expect(await platform.files.listFiles('exports')).toEqual([]);
  expect(generator.saveProgress).toBeNull();
});
