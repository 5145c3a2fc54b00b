import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { chromium, type Browser, type BrowserContext, type LaunchOptions } from '@playwright/test';

import { encodeWav } from '../../support/wav';

/** Chromium's fake microphone delivers this rate, whatever is requested. */
export const MICROPHONE_RATE_HZ = 44100;

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium({ args = [], ...options }: LaunchOptions = {}): Promise<Browser> {
  return chromium.launch({ ...options, executablePath: findChromium(), args });
}

/** A context with a temporary profile. Other contexts are incognito, where no app is installable. */
export function launchWithProfile(): Promise<BrowserContext> {
  return chromium.launchPersistentContext('', { executablePath: findChromium() });
}

/** A browser whose microphone loops `samples`, which have the rate MICROPHONE_RATE_HZ. */
export async function launchWithMicrophone(
  samples: Float32Array,
  args: string[] = [],
): Promise<Browser> {
  const directory = mkdtempSync(join(tmpdir(), 'spectrum-microphone-'));
  const wavPath = join(directory, 'input.wav');
  writeFileSync(wavPath, encodeWav(samples, MICROPHONE_RATE_HZ));
  const browser = await launchChromium({
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${wavPath}`,
      ...args,
    ],
  });
  browser.on('disconnected', () => rmSync(directory, { recursive: true }));
  return browser;
}
