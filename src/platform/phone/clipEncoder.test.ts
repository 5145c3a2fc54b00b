import { expect, test, vi } from 'vitest';

import { ScriptedClipEncoder } from '../../../test/stand-ins/scriptedClipEncoder';
import { createClipEncoder } from './clipEncoder';

const OPTIONS = {
  file: { directory: 'captures', name: 'clip.mp4' },
  widthPx: 1280,
  heightPx: 720,
  framesPerSecond: 15,
  videoBitsPerSecond: 3_000_000,
  sampleRateHz: 44100,
};

async function startClip(encoder = new ScriptedClipEncoder()) {
  const onFinishedBySystem = vi.fn();
  const options = { ...OPTIONS, onFinishedBySystem };
  const writer = await createClipEncoder(encoder, encoder.disk).startClip(options);
  return { encoder, disk: encoder.disk, writer, onFinishedBySystem };
}

test('the format reaches the native module in its parameter order', async () => {
  const { encoder } = await startClip();
  expect(encoder.formatArguments).toEqual([1280, 720, 15, 3_000_000, 44100]);
});

test('addAudio copies the samples before it returns', async () => {
  const { encoder, writer } = await startClip();
  const samples = Float32Array.of(0.25, -0.5);
  const result = writer.addAudio(samples);
  samples.fill(0);
  await result;
  expect(encoder.samples).toEqual([0.25, -0.5]);
});

test('only the first frame is moved to time zero', async () => {
  const { encoder, writer } = await startClip();
  await writer.addFrame(new Uint8Array(), 0.04);
  await writer.addFrame(new Uint8Array(), 0.11);
  expect(encoder.frameTimesSeconds).toEqual([0, 0.11]);
});

test('the clip has a temporary name until it is finished', async () => {
  const { disk, writer } = await startClip();
  expect(disk.paths).toEqual(['captures/~clip.mp4']);
  await writer.finish();
  expect(disk.paths).toEqual(['captures/clip.mp4']);
});

test.each(['finish', 'cancel'])('%s after finish keeps the complete clip', async (methodName) => {
  const { disk, writer } = await startClip();
  await writer.finish();
  await writer[methodName]();
  expect(disk.paths).toEqual(['captures/clip.mp4']);
});

test('cancel deletes the partial file', async () => {
  const { disk, writer } = await startClip();
  await writer.cancel();
  expect(disk.paths).toEqual([]);
});

test('a clip that native code finished is reported once', async () => {
  const { encoder, writer, onFinishedBySystem } = await startClip();
  encoder.isFinished = true;
  await Promise.all([writer.addAudio(new Float32Array(1)), writer.addAudio(new Float32Array(1))]);
  expect(onFinishedBySystem).toHaveBeenCalledTimes(1);
});

test('a failure on a full disk rejects with storageFull', async () => {
  const { encoder, disk, writer } = await startClip();
  encoder.error = new Error('writeSampleData failed');
  disk.freeBytes = 0;
  await expect(writer.addAudio(new Float32Array(1))).rejects.toMatchObject({ code: 'storageFull' });
});

test('a failed start leaves no file', async () => {
  const encoder = new ScriptedClipEncoder();
  encoder.error = new Error('no encoder');
  await expect(startClip(encoder)).rejects.toThrow('no encoder');
  expect(encoder.disk.paths).toEqual([]);
});
