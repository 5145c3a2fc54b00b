import { expect, test, vi } from 'vitest';

import storedChunk from '../../../test/fixtures/stored/level-log-v1.json';
import storedSettings from '../../../test/fixtures/stored/level-monitor-v1.json';
import { MemoryDocuments } from '../../../test/stand-ins/memoryDocuments';
import { createTestStores } from '../../../test/stand-ins/testPlatform';
import {
  advanceSeconds,
  createMonitoringStores,
  emitIntervals,
  exportNewestLog,
  installFakeClock,
  listChunkKeys,
  listLogs,
  playLevel,
  resolveWithTimers,
  restartStores,
} from '../../../test/support/levelMonitor';
import { PlatformError } from '../../platform/platformError';

installFakeClock();

/** Stopped stores whose active log holds `seconds` saved rows. */
async function createStoresWithLog(seconds) {
  const stores = await createMonitoringStores();
  emitIntervals(stores, 90, seconds);
  vi.setSystemTime(Date.now() + 1000 * seconds);
  await stores.microphone.stop();
  await advanceSeconds(0);
  return stores;
}

async function createStoresWithFullStorage(seconds) {
  const stores = await createMonitoringStores();
  stores.platform.documents.writeError = new PlatformError('storageFull', 'no space');
  await playLevel(stores, 90, seconds);
  return stores;
}

test('version 1 of the settings and of a chunk opens whole', async () => {
  const documents = new MemoryDocuments({
    'level-monitor': JSON.stringify(storedSettings),
    [`level-log-${storedSettings.data.activeLogId}-1`]: JSON.stringify(storedChunk),
  });
  const stores = await createTestStores({ documents });
  await resolveWithTimers(stores.levelMonitor.whenLoaded);
  expect(stores.levelMonitor.settings.values).toEqual(storedSettings.data);
  expect((await exportNewestLog(stores)).map((row) => Object.values(row).join())).toEqual([
    '2026-06-01T20:00:00.000Z,0,1.000,99.00,107.25,101.40,118.75,dB SPL,1,0,UMIK-1',
    '2026-06-01T20:00:01.000Z,1,0.250,109.50,117.50,111.00,124.51,dB SPL,1,1,UMIK-1',
    '2026-06-01T20:00:40.000Z,40,1.000,,,,,dB SPL,1,0,UMIK-1',
  ]);
});

test.each([11, 14, 304])('a kill after %i s loses 10 s at most', async (seconds) => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, seconds);
  const rows = await exportNewestLog(await restartStores(stores));
  expect(rows.length).toBeGreaterThanOrEqual(seconds - 10);
});

test('going to the background saves without a timer', async () => {
  const stores = await createMonitoringStores();
  emitIntervals(stores, 90, 2.5);
  stores.platform.device.setAppState('background');
  await advanceSeconds(0);
  expect(await listLogs(await restartStores(stores))).toMatchObject([{ measuredSeconds: 2.5 }]);
});

test('a save after twelve hours writes only the newest chunk', async () => {
  const stores = await createStoresWithLog(43200);
  const writeText = vi.spyOn(stores.platform.documents, 'writeText');
  await stores.microphone.start();
  await playLevel(stores, 90, 5);
  expect(writeText.mock.calls.map(([, text]) => JSON.parse(text).data.rows.length)).toEqual([5]);
});

test('startup reads only the last three hours of a twelve-hour log', async () => {
  const stores = await createStoresWithLog(43200);
  const readText = vi.spyOn(stores.platform.documents, 'readText');
  await restartStores(stores);
  const readKeys = readText.mock.calls.flat();
  const chunkKeys = listChunkKeys(stores);
  expect(chunkKeys.filter((key) => readKeys.includes(key))).toEqual(chunkKeys.slice(-36));
});

test('a twelve-hour log is exported whole', async () => {
  expect(await exportNewestLog(await createStoresWithLog(43200))).toHaveLength(43200);
});

test('the list reads one chunk per log', async () => {
  const stores = await createStoresWithLog(3600);
  const readText = vi.spyOn(stores.platform.documents, 'readText');
  expect(await listLogs(stores)).toMatchObject([{ measuredSeconds: 3600 }]);
  expect(readText).toHaveBeenCalledTimes(1);
});

test.each([
  ['{"version":1,"da', 'Damaged parts of this log: 1'],
  ['{"version":2}', 'newer version of the app: 1'],
])('the chunk %s is reported and kept, and the rest is exported', async (text, expectedNotice) => {
  const stores = await createStoresWithLog(310);
  const lastKey = listChunkKeys(stores).at(-1);
  stores.platform.documents.texts.set(lastKey, text);
  const restarted = await restartStores(stores);
  await restarted.microphone.start();
  await playLevel(restarted, 90, 10);
  expect(await exportNewestLog(restarted)).toHaveLength(300 + 10);
  expect(restarted.notices.current.getText(restarted.settings.locale)).toContain(expectedNotice);
  expect(stores.platform.documents.texts.get(lastKey)).toBe(text);
});

test('repeated write failures are reported once', async () => {
  const stores = await createStoresWithFullStorage(10);
  expect(stores.notices.current.kind).toBe('failure');
  stores.notices.dismissNotice(stores.notices.current);
  await playLevel(stores, 90, 30);
  expect(stores.notices.current).toBeNull();
});

test('failed writes are retried, also after Stop', async () => {
  const stores = await createStoresWithFullStorage(400);
  await stores.microphone.stop();
  await advanceSeconds(20);
  stores.platform.documents.writeError = null;
  await advanceSeconds(10);
  expect(await exportNewestLog(await restartStores(stores))).toHaveLength(400);
});

test('rows that could not be saved are exported too', async () => {
  expect(await exportNewestLog(await createStoresWithFullStorage(400))).toHaveLength(400);
});

test('deleting the active log leaves no chunk', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 302);
  await resolveWithTimers(stores.levelMonitor.deleteLog(stores.levelMonitor.activeLogId));
  await advanceSeconds(10);
  expect(listChunkKeys(stores)).toEqual([]);
});

test('what an interrupted deletion leaves is still listed', async () => {
  const stores = await createStoresWithLog(900);
  const { documents } = stores.platform;
  vi.spyOn(documents, 'deleteKey')
    .mockImplementationOnce(async (key) => void documents.texts.delete(key))
    .mockRejectedValue(new Error('interrupted'));
  await resolveWithTimers(stores.levelMonitor.deleteLog(stores.levelMonitor.activeLogId));
  expect(await listLogs(await restartStores(stores))).toMatchObject([{ measuredSeconds: 600 }]);
});
