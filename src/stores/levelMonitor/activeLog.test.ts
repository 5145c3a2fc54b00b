import { expect, test, vi } from 'vitest';

import { createTestStores } from '../../../test/stand-ins/testPlatform';
import {
  advanceSeconds,
  createMonitoringStores,
  emitIntervals,
  exportNewestLog,
  installFakeClock,
  listLogs,
  playLevel,
  resolveWithTimers,
  restartStores,
} from '../../../test/support/levelMonitor';

const HOUR_MS = 3_600_000;

installFakeClock();

async function exportSeconds(stores) {
  return (await exportNewestLog(stores)).map((row) => Number(row.elapsed_s));
}

async function recordRun(stores, seconds) {
  await stores.microphone.start();
  await playLevel(stores, 90, seconds);
  await stores.microphone.stop();
}

test('a pause has no rows', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 2);
  stores.platform.audio.emitEvent('interrupted');
  await advanceSeconds(30);
  await stores.microphone.start();
  await playLevel(stores, 90, 2);
  expect(await exportSeconds(stores)).toEqual([0, 1, 32, 33]);
});

test('lost samples shorten the measured time of their second', async () => {
  const stores = await createMonitoringStores();
  emitIntervals(stores, 90, 0.5);
  stores.platform.audio.pushGap(1.5 * 48000);
  await playLevel(stores, 90, 1);
  expect(await exportNewestLog(stores)).toMatchObject([
    { elapsed_s: '0', measured_s: '0.500', laeq_db: '90.00' },
    { elapsed_s: '2', measured_s: '1.000', laeq_db: '90.00' },
  ]);
});

test('audio that arrives late after a stall leaves no gap', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 1);
  vi.setSystemTime(Date.now() + 4000);
  await advanceSeconds(1);
  emitIntervals(stores, 90, 5);
  expect(await exportSeconds(stores)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('the window runs on when the input stops delivering without notice', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ windowMinutes: 1 });
  await playLevel(stores, 90, 1);
  await advanceSeconds(61);
  expect(stores.levelMonitor.levels.measuredSeconds).toBe(0);
});

test.each([-1, 1])(
  'a drift of %i ms in 2 s leaves no gap and no timestamp error',
  async (driftMs) => {
    const stores = await createMonitoringStores();
    for (let second = 0; second < 3000; second += 2) {
      await playLevel(stores, 90, 2);
      vi.setSystemTime(Date.now() + driftMs);
    }
    const expectedTimeMs = Date.now() - 1000;
    const lastRow = (await exportNewestLog(stores)).at(-1);
    expect(lastRow.elapsed_s).toBe('2999');
    expect(Date.parse(lastRow.timestamp)).toBeWithin(expectedTimeMs, 10);
  },
);

test.each([-1, 1])(
  'a clock change of %i h during a run moves only the timestamps',
  async (hours) => {
    const stores = await createMonitoringStores();
    await playLevel(stores, 90, 5);
    vi.setSystemTime(Date.now() + hours * HOUR_MS);
    await playLevel(stores, 90, 5);
    expect(stores.levelMonitor.levels.measuredSeconds).toBe(10);
    expect((await exportNewestLog(stores)).at(-1)).toMatchObject({
      elapsed_s: '9',
      timestamp: `2026-06-01T${20 + hours}:00:09.000Z`,
    });
  },
);

test('a clock that is set back during a pause keeps the rows in order, with a gap', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 2);
  await stores.microphone.stop();
  vi.setSystemTime(Date.now() - HOUR_MS);
  await stores.microphone.start();
  await playLevel(stores, 90, 2);
  expect(await exportSeconds(stores)).toEqual([0, 1, 4, 5]);
});

test("the log continues after a restart, without the monitor's screen", async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 2);
  await advanceSeconds(60);
  const restarted = await restartStores(stores);
  await restarted.microphone.start();
  await playLevel(restarted, 90, 2);
  expect(await exportSeconds(restarted)).toEqual([0, 1, 62, 63]);
});

test('two browser tabs that continue one log in turn keep all rows, in order', async () => {
  const firstTab = await createMonitoringStores();
  await recordRun(firstTab, 2);
  const secondTab = await createTestStores({ documents: firstTab.platform.documents });
  await resolveWithTimers(secondTab.levelMonitor.whenLoaded);
  await recordRun(firstTab, 400);
  await recordRun(secondTab, 2);
  await recordRun(firstTab, 2);
  expect(await exportSeconds(firstTab)).toEqual([...Array(406).keys()]);
});

test('a finished log does not continue after a restart', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 2);
  stores.levelMonitor.finishLog();
  await advanceSeconds(0);
  const restarted = await restartStores(stores);
  await restarted.microphone.start();
  await playLevel(restarted, 90, 10);
  expect(await listLogs(restarted)).toMatchObject([{ measuredSeconds: 2 }]);
});

test('the log expires after a pause of more than three hours', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 2);
  await stores.microphone.stop();
  vi.setSystemTime(Date.now() + 3 * HOUR_MS);
  await advanceSeconds(1);
  expect(stores.levelMonitor.activeLogId).toBeNull();
});

test("yesterday's log does not continue after a restart", async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 90, 10);
  vi.setSystemTime(Date.now() + 24 * HOUR_MS);
  expect((await restartStores(stores)).levelMonitor.activeLogId).toBeNull();
});

test('each row names its own unit', async () => {
  const stores = await createMonitoringStores();
  emitIntervals(stores, 90, 0.5);
  await stores.calibrations.activateItem(null);
  emitIntervals(stores, 90, 0.5);
  expect(await exportNewestLog(stores)).toMatchObject([
    { laeq_db: '90.00', unit: 'dB SPL', estimated: '1' },
    { laeq_db: '-31.50', unit: 'dBFS rel.', estimated: '0' },
  ]);
});
