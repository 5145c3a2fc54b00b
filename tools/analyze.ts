import { openSync, readFileSync, readSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { WINDOW_NAMES } from '../src/dsp/windows';
import { parseCalibrationFile } from '../src/formats/calibrationFile';
import { SENSITIVITY_RANGE_DB } from '../src/formats/calibrationHeader';
import type { Calibration } from '../src/measurement/calibration';
import { DEFAULT_ENGINE_SETTINGS, FFT_SIZES, MODES, WEIGHTINGS } from '../src/measurement/settings';
import { analyzeRecording } from './analyzeRecording';
import { parseChoice, parseNumberOption, readCurveOption, runCommand } from './commandLine';
import { decodeWav } from './decodeWav';
import type { ByteSource } from './wavChunks';

const USAGE =
  'usage: analyze FILE.wav [--mode fft|oct1|oct3|oct6] [--weighting A|C|Z] [--fft-size N] [--window NAME] [--channel N] [--calibration FILE] [--sensitivity DB]';

function roundNumbers(_: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

/** Reads a file on demand, because `readFileSync` refuses more than 2 GiB. A pipe cannot seek. */
function openByteSource(path: string): ByteSource {
  const stats = statSync(path);
  if (!stats.isFile()) return readFileSync(path);
  const descriptor = openSync(path, 'r');
  return {
    length: stats.size,
    subarray(startOffset, endOffset) {
      const bytes = new Uint8Array(endOffset - startOffset);
      return bytes.subarray(0, readSync(descriptor, bytes, { position: startOffset }));
    },
  };
}

/** A placeholder sensitivity, which the app would ask about, is not applied. */
function loadCalibration(path?: string, sensitivityText?: string): Calibration {
  const sensitivityDb =
    sensitivityText === undefined
      ? null
      : parseNumberOption('sensitivity', sensitivityText, SENSITIVITY_RANGE_DB);
  if (path === undefined) return { points: [], sensitivityDb };
  const file = readCurveOption(path, parseCalibrationFile, 'Unrecognised calibration file');
  if (sensitivityDb !== null || file.isPlaceholder) return { points: file.points, sensitivityDb };
  return { points: file.points, sensitivityDb: file.sensitivityDb, isEstimated: true };
}

void runCommand('analyze', () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      mode: { type: 'string', default: DEFAULT_ENGINE_SETTINGS.mode },
      weighting: { type: 'string', default: DEFAULT_ENGINE_SETTINGS.weighting },
      'fft-size': { type: 'string', default: String(DEFAULT_ENGINE_SETTINGS.fftSize) },
      window: { type: 'string', default: DEFAULT_ENGINE_SETTINGS.window },
      channel: { type: 'string' },
      calibration: { type: 'string' },
      sensitivity: { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  if (values.channel && !/^[1-9]\d*$/.test(values.channel))
    throw new Error(`--channel must be an integer from 1; got "${values.channel}"`);
  const settings = {
    ...DEFAULT_ENGINE_SETTINGS,
    mode: parseChoice('mode', values.mode, MODES),
    weighting: parseChoice('weighting', values.weighting, WEIGHTINGS),
    fftSize: parseChoice('fft-size', values['fft-size'], FFT_SIZES),
    window: parseChoice('window', values.window.replace('-', ''), WINDOW_NAMES),
  };

  const calibration = loadCalibration(values.calibration, values.sensitivity);
  const recording = decodeWav(openByteSource(positionals[0]), Number(values.channel ?? 1));
  const analysis = analyzeRecording(recording, settings, calibration);
  if (recording.channelCount > 1 && !values.channel) {
    console.error(
      `analyze: measured channel 1 of ${recording.channelCount}; --channel selects another`,
    );
  }
  return JSON.stringify(analysis, roundNumbers);
});
