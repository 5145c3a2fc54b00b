import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';

import { expect } from '@playwright/test';

/**
 * Starts a private PulseAudio server whose only input receives the left channel of its only
 * output. `env` connects a client to it.
 */
export async function startPulseAudio() {
  const directory = mkdtempSync(join(tmpdir(), 'spectrum-loopback-'));
  const socketPath = join(directory, 'socket');
  const configPath = join(directory, 'daemon.conf');
  writeFileSync(configPath, 'default-sample-rate = 48000\ndefault-sample-format = float32le\n');
  const env = {
    ...process.env,
    PULSE_CONFIG: configPath,
    PULSE_COOKIE: join(directory, 'cookie'),
    PULSE_RUNTIME_PATH: directory,
    PULSE_STATE_PATH: directory,
    PULSE_SERVER: `unix:${socketPath}`,
  };
  const modules = [
    'module-null-sink sink_name=output norewinds=1',
    'module-remap-source source_name=microphone master=output.monitor channels=1 channel_map=mono master_channel_map=front-left remix=no',
    `module-native-protocol-unix socket=${socketPath} auth-anonymous=1 auth-cookie-enabled=0`,
  ];
  const server = spawn(
    'pulseaudio',
    [
      '-n',
      '--daemonize=no',
      '--disable-shm',
      '--exit-idle-time=-1',
      '--log-level=error',
      ...modules.map((module) => `--load=${module}`),
    ],
    { env, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  await once(server, 'spawn');
  const exited = once(server, 'exit');
  async function stop() {
    server.kill();
    await exited;
    rmSync(directory, { recursive: true });
  }
  try {
    await expect.poll(() => existsSync(socketPath)).toBe(true);
  } catch (error) {
    await stop();
    throw error;
  }
  return { env, stop };
}

/** Starts recording the microphone. The result stops the recording and resolves to its samples. */
export function startRecording(env) {
  const recorder = spawn(
    'parec',
    ['--format=float32le', '--rate=48000', '--channels=1', '--latency-msec=100'],
    { env },
  );
  const bytes = arrayBuffer(recorder.stdout);
  return async function stopRecording() {
    recorder.kill();
    return new Float32Array(await bytes);
  };
}
