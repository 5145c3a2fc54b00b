import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import {
  createCaptureStores,
  flushPromises,
  listCaptureFileNames,
  readNoticeText,
} from '../../test/support/capture';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
} from '../../test/support/signals';
import { PlatformError } from '../platform/platformError';

const LEAD_IN_SAMPLES = 2400;
const tone = createSine({ hz: 1000, seconds: 1 });

// No timer fires unless a test advances it, as in the background on a phone.
beforeEach(() => void vi.useFakeTimers({ toFake: ['performance', 'setTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function startRecording(stores, orientation = 'portrait') {
  const { capture, platform } = stores;
  const onReviewRequested = vi.fn();
  capture.events.on('reviewRequested', onReviewRequested);
  const whenSaved = capture.recordVideo('analyzer', orientation);
  await flushPromises();
  const stopRecording = () => {
    capture.stopRecording();
    return whenSaved;
  };
  return { clip: platform.clipEncoder.clips.at(-1), whenSaved, stopRecording, onReviewRequested };
}

async function pushInRealTime({ platform }, samples) {
  for (let offset = 0; offset < samples.length; offset += 960) {
    vi.advanceTimersByTime(20);
    platform.audio.pushSamples(samples.subarray(offset, offset + 960));
    await flushPromises();
  }
}

const readSoundtrack = (clip) => concatenateSignals(...clip.audioBatches);

test('recording starts a stopped analysis', async () => {
  const stores = await createCaptureStores();
  await startRecording(stores);
  await pushInRealTime(stores, tone);
  expect(stores.microphone.status).toBe('running');
  expect(stores.capture.recordedSeconds).toBe(1);
});

test.each([
  ['portrait', 720, 1280],
  ['landscape', 1280, 720],
])('a %s clip has %i × %i pixels', async (orientation, widthPx, heightPx) => {
  const { clip } = await startRecording(await createCaptureStores(), orientation);
  expect(clip.options).toMatchObject({ widthPx, heightPx, sampleRateHz: 48000 });
  expect(clip.latestFrame.length).toBe(4 * widthPx * heightPx);
});

test('one second has 20 frames', async () => {
  const stores = await createCaptureStores();
  const { clip } = await startRecording(stores);
  await pushInRealTime(stores, tone);
  expect(clip.frameTimesSeconds.filter((seconds) => seconds < 1)).toHaveLength(20);
});

test('a gap becomes silence, and delays both tracks alike', async () => {
  const stores = await createCaptureStores();
  const { clip, stopRecording } = await startRecording(stores);
  stores.platform.audio.pushGap(48000);
  await pushInRealTime(stores, Float32Array.of(0.5));
  await stopRecording();
  const clickIndex = readSoundtrack(clip).findIndex((sample) => sample !== 0);
  expect(clickIndex).toBe(LEAD_IN_SAMPLES + 48000);
  expect(clip.frameTimesSeconds.at(-1)).toBe((clickIndex + 1) / 48000);
});

test('a backlog gives one frame, stamped with its end', async () => {
  const stores = await createCaptureStores();
  const { clip } = await startRecording(stores);
  stores.platform.audio.pushSamples(tone);
  await flushPromises();
  expect(clip.frameTimesSeconds).toEqual([0, 1.05]);
});

test('a busy encoder loses frames and no sample', async () => {
  const stores = await createCaptureStores();
  stores.platform.clipEncoder.hooks.addFrame = () =>
    new Promise((resolve) => setTimeout(resolve, 1000));
  const { clip, stopRecording } = await startRecording(stores);
  await pushInRealTime(stores, tone);
  await stopRecording();
  expect(clip.frameTimesSeconds).toEqual([0]);
  expect(readSoundtrack(clip).length).toBe(LEAD_IN_SAMPLES + tone.length);
});

test.each(['oct3', 'fft'])('recording changes no reading and no hold in mode %s', async (mode) => {
  const noise = createPinkNoise({ seconds: 1.5, periodSamples: 2 ** 17 });
  const measureNoise = async (startAnalysis) => {
    const stores = await createCaptureStores();
    stores.settings.update({ mode, peakHold: true });
    await startAnalysis(stores);
    await pushInRealTime(stores, noise);
    return [stores.analysis.readings, [...stores.analysis.getCurve('hold').powers]];
  };
  // A frozen date keeps a loaded machine from overloading the engine.
  vi.useFakeTimers({ toFake: ['performance', 'setTimeout', 'Date'] });
  const expected = await measureNoise(({ microphone }) => microphone.start());
  expect(await measureNoise(startRecording)).toEqual(expected);
});

test('the picture follows the user to the spectrogram', async () => {
  const stores = await createCaptureStores();
  const { clip } = await startRecording(stores);
  const isReddish = ([red, green]) => red > green;
  const getPlotPixel = () => clip.latestFrame.subarray(4 * (720 * 1110 + 300));
  await pushInRealTime(stores, createPinkNoise({ seconds: 1.5 }));
  expect(isReddish(getPlotPixel())).toBe(false);
  stores.capture.setRecordedView('spectrogram');
  await pushInRealTime(stores, createSilence(0.1));
  expect(isReddish(getPlotPixel())).toBe(true);
});

test.each([
  ['its stop button', ({ capture }) => capture.stopRecording(), true],
  ['Stop', ({ microphone }) => microphone.stop(), true],
  ['the background', ({ platform }) => platform.device.setAppState('background'), true],
  ['an interruption', ({ platform }) => platform.audio.emitEvent('interrupted'), true],
  [
    'the system',
    ({ platform }) => platform.clipEncoder.clips[0].options.onFinishedBySystem(),
    false,
  ],
  ['another input', ({ microphone }) => microphone.selectInput(USB_INPUT), false],
])('%s completes a clip even before its first sample', async (_, endRecording, opensReview) => {
  const stores = await createCaptureStores();
  const { clip, whenSaved, onReviewRequested } = await startRecording(stores);
  endRecording(stores);
  await whenSaved;
  await flushPromises();
  expect(clip.isFinished).toBe(true);
  expect(stores.platform.photoLibrary.savedNames).toEqual([clip.options.file.name]);
  expect(onReviewRequested).toHaveBeenCalledTimes(opensReview ? 1 : 0);
});

test('a clip ends at exactly 10 minutes, and analysis continues', async () => {
  const stores = await createCaptureStores();
  stores.platform.audio.sampleRateHz = 8000;
  const { clip, whenSaved } = await startRecording(stores);
  stores.platform.audio.pushGap(599 * 8000);
  stores.platform.audio.pushSamples(tone);
  await whenSaved;
  expect(readSoundtrack(clip).length).toBe(600 * 8000);
  expect(readNoticeText(stores)).toMatch(/limit of 10 minutes/);
  expect(stores.microphone.status).toBe('running');
});

test('with too little space for a clip and its copy, nothing starts', async () => {
  const stores = await createCaptureStores();
  stores.platform.files.freeBytes = 400e6;
  const { clip } = await startRecording(stores);
  expect(readNoticeText(stores)).toMatch(/needs 470 MB/);
  expect(clip).toBeUndefined();
  expect(stores.microphone.status).toBe('stopped');
});

test.each(['startClip', 'addAudio', 'addFrame', 'finish'])(
  'a failure of %s leaves a message and no file',
  async (method) => {
    const stores = await createCaptureStores();
    stores.platform.clipEncoder.hooks[method] = () => Promise.reject(new Error('codec failed'));
    await (await startRecording(stores)).stopRecording();
    expect(readNoticeText(stores)).toMatch(/recording failed/);
    expect(await listCaptureFileNames(stores)).toEqual([]);
    expect(stores.capture.activeKind).toBeNull();
  },
);

test('storage that fills up ends the recording, and analysis continues', async () => {
  const stores = await createCaptureStores();
  const { whenSaved } = await startRecording(stores);
  stores.platform.clipEncoder.hooks.addAudio = () =>
    Promise.reject(new PlatformError('storageFull', 'freeBytes=0'));
  await pushInRealTime(stores, tone);
  await whenSaved;
  expect(readNoticeText(stores)).toMatch(/storage is full/);
  expect(await listCaptureFileNames(stores)).toEqual([]);
  expect(stores.microphone.status).toBe('running');
});

test('a denied microphone records nothing', async () => {
  const stores = await createCaptureStores();
  stores.platform.audio.permission = 'denied';
  await stores.capture.recordVideo('analyzer', 'portrait');
  expect(stores.platform.clipEncoder.clips).toEqual([]);
});

test('Stop while the encoder opens leaves no file', async () => {
  const stores = await createCaptureStores();
  stores.platform.clipEncoder.hooks.startClip = () => stores.microphone.stop();
  await stores.capture.recordVideo('analyzer', 'portrait');
  expect(await listCaptureFileNames(stores)).toEqual([]);
});

test('the microphone stays closed if the app is hidden right after the tap', async () => {
  const { capture, platform } = await createCaptureStores();
  const whenSaved = capture.recordVideo('analyzer', 'portrait');
  platform.device.setAppState('background');
  await whenSaved;
  expect(platform.audio.maxOpenSessionCount).toBe(0);
});

test('a double tap records one clip', async () => {
  const stores = await createCaptureStores();
  await Promise.all([startRecording(stores), startRecording(stores)]);
  expect(stores.platform.clipEncoder.clips).toHaveLength(1);
});

test('releaseAudio closes the microphone and silences the generator', async () => {
  vi.useRealTimers();
  const { capture, microphone, generator, platform } = await createCaptureStores();
  await microphone.start();
  await generator.play({ waveform: 'sine' });
  await capture.releaseAudio();
  expect(platform.audio.listeners.size).toBe(0);
  expect(platform.audio.playback).toBeNull();
});
