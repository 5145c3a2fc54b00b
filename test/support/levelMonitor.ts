import { afterEach, beforeEach, vi } from 'vitest';

import { createTestStores } from '../stand-ins/testPlatform';
import { activateUmikCalibration } from './calibrationFiles';
import { splitCsv } from './csv';

const START_TIME = new Date('2026-06-01T20:00:00Z');
const SENSITIVITY_DB = 121.5;
const INTERVALS_PER_SECOND = 10;

export function installFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: START_TIME }));
  afterEach(() => void vi.useRealTimers());
}

/** Runs the fake timers until `promise` resolves. */
export async function resolveWithTimers(promise) {
  let isPending = true;
  const result = promise.finally(() => (isPending = false));
  await vi.advanceTimersByTimeAsync(0);
  while (isPending) await vi.advanceTimersByTimeAsync(1);
  return result;
}

export function advanceSeconds(seconds) {
  return vi.advanceTimersByTimeAsync(1000 * seconds);
}

/** Calibrated stores whose log has begun, and whose monitor screen was left again. */
export async function createMonitoringStores(platformOverrides = {}) {
  const stores = await createTestStores(platformOverrides);
  await stores.levelMonitor.whenLoaded;
  await resolveWithTimers(activateUmikCalibration(stores));
  stores.levelMonitor.setScreenVisible(true);
  await stores.microphone.start();
  stores.levelMonitor.setScreenVisible(false);
  return stores;
}

/** Kills the app of `stores` and launches it again on the same documents. */
export async function restartStores(stores) {
  const now = Date.now();
  vi.clearAllTimers();
  vi.setSystemTime(now);
  const restarted = await createTestStores({ documents: stores.platform.documents });
  await resolveWithTimers(restarted.calibrations.collection.whenLoaded);
  await resolveWithTimers(restarted.levelMonitor.whenLoaded);
  return restarted;
}

/** Emits the meter's intervals for a sine of `levelDb` SPL at once. Hours of samples are too slow. */
export function emitIntervals({ analysis }, levelDb, seconds) {
  const power = 10 ** ((levelDb - SENSITIVITY_DB) / 10);
  const interval = {
    sampleCount: analysis.sampleRateHz / INTERVALS_PER_SECOND,
    powers: Float64Array.of(power, power, power, 2 * power),
    fastPowers: Float64Array.of(power, power, power),
    isClipped: false,
  };
  for (let index = 0; index < seconds * INTERVALS_PER_SECOND; index++) {
    analysis.events.emit('meterInterval', interval);
  }
}

/** As `emitIntervals`, in step with the clock. */
export async function playLevel(stores, levelDb, seconds) {
  for (let second = 0; second < seconds; second++) {
    emitIntervals(stores, levelDb, 1);
    await advanceSeconds(1);
  }
}

export async function listLogs({ levelMonitor }) {
  await resolveWithTimers(levelMonitor.logs.loadItems());
  return levelMonitor.logs.items;
}

/** The CSV rows of the newest log, each as an object by column name. */
export async function exportNewestLog(stores) {
  const [log] = await listLogs(stores);
  await resolveWithTimers(stores.levelMonitor.logs.exportLog(log));
  const [columns, ...rows] = splitCsv(
    Buffer.concat(stores.platform.files.sharedFiles.at(-1).chunks),
  );
  return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

export function listChunkKeys({ platform }) {
  return [...platform.documents.texts.keys()].filter((key) => key.startsWith('level-log-'));
}
