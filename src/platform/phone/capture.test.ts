import { describe, expect, test } from 'vitest';

import { BUILT_IN_INPUT, USB_INPUT } from '../../../test/stand-ins/scriptedAudio';
import { ScriptedAudioIo } from '../../../test/stand-ins/scriptedAudioIo';
import { startCapture } from './capture';
import { listInputs } from './inputs';

const WIRED_INPUT = { id: '7', name: 'Headset', kind: 'wired' };
const SECOND_BUILT_IN_INPUT = { ...BUILT_IN_INPUT, id: '9' };

/** Each sample's value is its index in the stream. */
function createRamp(sampleCount, firstIndex = 0) {
  return Float32Array.from({ length: sampleCount }, (_, index) => firstIndex + index);
}

function createAudioIo(settings = {}) {
  return Object.assign(new ScriptedAudioIo(), settings);
}

async function openCapture(audioIo = createAudioIo(), inputId = null) {
  const hops = [];
  const gaps = [];
  const session = await startCapture(audioIo, inputId, {
    onSamples: (samples) => hops.push([...samples]),
    onSamplesLost: (sampleCount) => gaps.push(sampleCount),
  });
  return { audioIo, session, hops, gaps };
}

describe('delivery', () => {
  test.each([1, 191, 960, 1024, 1115, 4096])(
    'native blocks of %i samples arrive in order, as hops of 1,024',
    async (blockSize) => {
      const { audioIo, hops } = await openCapture();
      audioIo.pushSamples(createRamp(5200), blockSize);
      expect(hops).toEqual([0, 1, 2, 3, 4].map((index) => [...createRamp(1024, 1024 * index)]));
    },
  );

  test.each([8000, 16000, 44100, 48000, 96000, 192000])(
    'one second at %i Hz arrives in at least 30 hops',
    async (sampleRateHz) => {
      const { audioIo, hops } = await openCapture(createAudioIo({ sampleRateHz }));
      audioIo.pushSamples(createRamp(sampleRateHz), sampleRateHz / 50);
      expect(hops.length).toBeGreaterThanOrEqual(30);
    },
  );

  test('samples that precede the resolution of startCapture arrive with the next block', async () => {
    const audioIo = createAudioIo();
    audioIo.onCaptureStarted = () => audioIo.pushSamples(createRamp(2000));
    const { hops } = await openCapture(audioIo);
    expect(hops).toEqual([]);
    audioIo.pushSamples(createRamp(48, 2000));
    expect(hops.flat()).toEqual([...createRamp(2048)]);
  });

  test('a gap is counted together with the incomplete hop before it', async () => {
    const { audioIo, hops, gaps } = await openCapture();
    audioIo.pushSamples(createRamp(1124));
    audioIo.skipSamples(500);
    audioIo.pushSamples(createRamp(1024, 1624));
    expect(gaps).toEqual([600]);
    expect(hops).toEqual([[...createRamp(1024)], [...createRamp(1024, 1624)]]);
  });

  test('a stall of 3 s loses the second that does not fit into the ring buffer', async () => {
    const { audioIo, gaps } = await openCapture();
    audioIo.bufferSamples(createRamp(3 * 48000 - 1));
    audioIo.pushSamples(createRamp(1));
    expect(gaps).toEqual([48000]);
  });

  test('a backlog is delivered four hops per event', async () => {
    const { audioIo, hops } = await openCapture();
    audioIo.bufferSamples(createRamp(48000));
    audioIo.pushSamples(createRamp(960));
    expect(hops).toHaveLength(4);
  });

  test('no hop follows a stop from inside the listener', async () => {
    const audioIo = createAudioIo();
    let hopCount = 0;
    const session = await startCapture(audioIo, null, {
      onSamples() {
        hopCount++;
        void session.stop();
      },
    });
    audioIo.pushSamples(createRamp(4096), 4096);
    expect(hopCount).toBe(1);
  });

  test('stopping an old session again leaves the new one running', async () => {
    const { audioIo, session } = await openCapture();
    await session.stop();
    await openCapture(audioIo);
    await session.stop();
    expect(audioIo.isCapturing).toBe(true);
  });
});

describe('inputs', () => {
  test('the order is USB, wired, built-in', async () => {
    const audioIo = createAudioIo({ inputs: [BUILT_IN_INPUT, WIRED_INPUT, USB_INPUT] });
    expect(await listInputs(audioIo)).toEqual([USB_INPUT, WIRED_INPUT, BUILT_IN_INPUT]);
  });

  test('a null inputId opens the first listed input', async () => {
    const { session } = await openCapture(createAudioIo({ inputs: [BUILT_IN_INPUT, USB_INPUT] }));
    expect(session.info.input).toEqual(USB_INPUT);
  });

  test('the session reports the routed input, not the requested one', async () => {
    const inputs = [BUILT_IN_INPUT, USB_INPUT];
    const audioIo = createAudioIo({ inputs, forcedInputId: BUILT_IN_INPUT.id });
    const { session } = await openCapture(audioIo, USB_INPUT.id);
    expect(session.info.input).toEqual(BUILT_IN_INPUT);
  });

  test('the second of two identical microphones is numbered in the list and the session', async () => {
    const audioIo = createAudioIo({ inputs: [BUILT_IN_INPUT, SECOND_BUILT_IN_INPUT] });
    const expectedInput = { ...SECOND_BUILT_IN_INPUT, name: `${BUILT_IN_INPUT.name} (2)` };
    const { session } = await openCapture(audioIo, SECOND_BUILT_IN_INPUT.id);
    expect(await listInputs(audioIo)).toEqual([BUILT_IN_INPUT, expectedInput]);
    expect(session.info.input).toEqual(expectedInput);
  });
});

describe('a start that fails', () => {
  test.each([
    [{ permission: 'denied' }, 'permissionDenied'],
    [{ permission: 'undetermined', promptAnswer: 'denied' }, 'permissionDenied'],
    [{ inputs: [] }, 'noInput'],
    [{ startErrorCode: 'ERR_NO_INPUT' }, 'noInput'],
    [{ startErrorCode: 'ERR_AUDIO_BUSY' }, 'inputBusy'],
  ])('%o rejects with %s', async (settings, code) => {
    const expectedError = { name: 'PlatformError', code };
    await expect(openCapture(createAudioIo(settings))).rejects.toMatchObject(expectedError);
  });

  test('an unexpected native error is rethrown unchanged', async () => {
    const audioIo = createAudioIo({ startErrorCode: 'ERR_MEDIA' });
    await expect(openCapture(audioIo)).rejects.toMatchObject({ name: 'Error', code: 'ERR_MEDIA' });
  });
});
