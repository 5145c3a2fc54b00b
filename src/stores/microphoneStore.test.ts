import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { BUILT_IN_INPUT, USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { createTestStores } from '../../test/stand-ins/testPlatform';
import { PlatformError } from '../platform/platformError';

const BLUETOOTH_INPUT = { id: '3', name: 'Car hands-free', kind: 'bluetooth' };

test('the screen stays awake only while the microphone runs', async () => {
  const { microphone, platform } = await createTestStores();
  await microphone.start();
  expect(platform.device.isKeptAwake).toBe(true);
  await microphone.stop();
  expect(platform.device.isKeptAwake).toBe(false);
});

test('100 quick Starts and Stops open one stream at most and leave none open', async () => {
  const { microphone, platform } = await createTestStores();
  platform.audio.beforeCapture = () => setImmediate();
  for (let index = 0; index < 100; index++) {
    void microphone.start();
    for (let turn = 0; turn < index % 4; turn++) await setImmediate();
    void microphone.stop();
  }
  await microphone.stop();
  expect(platform.audio.maxOpenSessionCount).toBe(1);
  expect(platform.audio.listeners.size).toBe(0);
});

test('Stop while the permission prompt is open leaves no stream open', async () => {
  const { microphone, platform } = await createTestStores();
  platform.audio.beforeCapture = async () => void microphone.stop();
  await microphone.start();
  expect(microphone.status).toBe('stopped');
  expect(platform.audio.listeners.size).toBe(0);
});

test.each(['interrupted', 'inputSilenced', 'inputLost', 'systemReset'])(
  'the event %s pauses and releases the microphone',
  async (event) => {
    const { microphone, platform } = await createTestStores();
    await microphone.start();
    platform.audio.emitEvent(event);
    await setImmediate();
    expect(microphone).toMatchObject({ status: 'paused', pauseReason: event });
    expect(platform.audio.listeners.size).toBe(0);
  },
);

test('the microphone stays released after a return from the background', async () => {
  const { microphone, platform } = await createTestStores();
  await microphone.start();
  platform.device.setAppState('background');
  platform.device.setAppState('foreground');
  await setImmediate();
  expect(microphone.status).toBe('paused');
  expect(platform.audio.listeners.size).toBe(0);
});

test('a denial is cleared by returning with the permission granted', async () => {
  const { microphone, inputs, platform } = await createTestStores();
  platform.audio.permission = 'denied';
  await microphone.start();
  expect(inputs.permission).toBe('denied');
  platform.audio.permission = 'granted';
  platform.device.setAppState('foreground');
  await setImmediate();
  expect(inputs.permission).toBe('granted');
});

test.each(['noInput', 'inputBusy'])('a start that fails with %s names that cause', async (code) => {
  const { microphone, platform } = await createTestStores();
  platform.audio.beforeCapture = () => Promise.reject(new PlatformError(code, code));
  await microphone.start();
  expect(microphone).toMatchObject({ status: 'stopped', startFailure: code });
});

test('a Bluetooth microphone is skipped even as the default input', async () => {
  const { microphone, platform } = await createTestStores();
  platform.audio.inputs = [BLUETOOTH_INPUT, BUILT_IN_INPUT];
  await microphone.start();
  expect(microphone.input).toEqual(BUILT_IN_INPUT);
});

test('a session that the system routes to Bluetooth is closed', async () => {
  const { microphone, platform } = await createTestStores();
  platform.audio.inputs = [BLUETOOTH_INPUT];
  await microphone.start();
  expect(microphone.startFailure).toBe('noInput');
  expect(platform.audio.listeners.size).toBe(0);
});

test('the chosen input is found again under a new id', async () => {
  const { microphone, platform } = await createTestStores();
  await microphone.selectInput(USB_INPUT);
  platform.audio.inputs = [BUILT_IN_INPUT, { ...USB_INPUT, id: '17' }];
  await microphone.start();
  expect(microphone.input.id).toBe('17');
});
