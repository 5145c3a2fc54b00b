import { readFileSync } from 'node:fs';

import { describe, expect, test, vi } from 'vitest';

import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { createTestStores } from '../../test/stand-ins/testPlatform';
import { PlatformError } from '../platform/platformError';

const fixtureText = readFileSync('test/fixtures/stored/settings-v1.json', 'utf8');

const openWithSettings = (text) =>
  createTestStores({ documents: new MemoryDocuments({ settings: text }) });

test('version 1 of the settings opens whole', async () => {
  const { settings } = await openWithSettings(fixtureText);
  expect({ ...settings.values }).toEqual(JSON.parse(fixtureText).data);
});

test('a setting survives a restart', async () => {
  const { settings, platform } = await createTestStores();
  settings.update({ weighting: 'A' });
  const restarted = await createTestStores({ documents: platform.documents });
  expect(restarted.settings.values.weighting).toBe('A');
});

test('one invalid setting falls back alone', async () => {
  const { settings } = await openWithSettings(fixtureText.replace('32768', '65536'));
  expect({ ...settings.values }).toEqual({ ...JSON.parse(fixtureText).data, fftSize: 16384 });
});

describe.each([
  ['truncated', fixtureText.slice(0, 40), 'could not be read'],
  ['newer', fixtureText.replace('"version":1', '"version":2'), 'newer version'],
])('a %s document', (_, text, expectedMessage) => {
  test('is reported', async () => {
    const { notices, settings } = await openWithSettings(text);
    expect(notices.current.getText(settings.locale)).toContain(expectedMessage);
  });

  test('stays untouched while new settings are saved', async () => {
    const { settings, platform } = await openWithSettings(text);
    settings.update({ weighting: 'A' });
    const restarted = await createTestStores({ documents: platform.documents });
    expect(platform.documents.texts.get('settings')).toBe(text);
    expect(restarted.settings.values.weighting).toBe('A');
  });
});

test('a full disk is reported', async () => {
  const { settings, notices, platform } = await createTestStores();
  platform.documents.writeError = new PlatformError('storageFull', 'no space');
  settings.update({ weighting: 'A' });
  await vi.waitFor(() =>
    expect(notices.current.getText(settings.locale)).toContain('storage is full'),
  );
});
