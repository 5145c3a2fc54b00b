// Drives the file readers, the engine and the stores, and prints one JSON line per result.
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

import { runAsyncScript } from '../../bench/support/asyncScript';
import { createCalibrationFile } from '../../bench/support/calibrationFiles';
import { createBenchSignal } from '../../bench/support/noise';
import { parseCalibrationFile } from '../../src/formats/calibrationFile';
import { formatEqualizerText } from '../../src/formats/equalizerText';
import { parseMeasurementFile } from '../../src/formats/responseFile';
import { listLevelsDb } from '../../src/measurement/curve';
import { runInSlices } from '../../src/stores/timeSlices';
import { computeAdvice } from '../../src/tuning/advice/advice';
import { DEFAULT_LIMITS } from '../../src/tuning/advice/equalizer';
import { createTestStores } from '../stand-ins/testPlatform';

const ROWS = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000].map(
  (hz, index) => `${hz},0;−${index},5`,
);
const SPREADSHEET_TEXT = `\ufeffFrequenz;Pegel für 왼쪽\r\n${ROWS.join('\r\n')}`;
const CALIBRATION_FILES = {
  vendor: createCalibrationFile(100),
  'UTF-8': utf8fromString(SPREADSHEET_TEXT),
  'UTF-16': new Uint8Array(
    Uint16Array.from(SPREADSHEET_TEXT, (character) => character.charCodeAt(0)).buffer,
  ),
  quoted: utf8fromString(ROWS.map((row) => `"${row.replace(';', '","')}"`).join('\r')),
  descending: utf8fromString([...ROWS].reverse().join('\n')),
  binary: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0),
};
const ENGINE_SETTINGS = [
  { mode: 'fft', fftSize: 4096, window: 'flattop', weighting: 'C', averaging: 'expSlow' },
  { mode: 'oct6', fftSize: 32768, window: 'blackman', weighting: 'A', averaging: '2' },
  { mode: 'oct3', fftSize: 16384, window: 'hann', weighting: 'Z', averaging: '4' },
];
const SIGNAL = createBenchSignal(3 * 48000);

function printResult(name, value) {
  console.log(JSON.stringify([name, value]));
}

async function runReaders() {
  for (const [name, bytes] of Object.entries(CALIBRATION_FILES)) {
    printResult(
      `${name} calibration file`,
      await runInSlices(parseCalibrationFile(bytes)).catch((error) => error.problem),
    );
  }
  const levels = await runInSlices(parseMeasurementFile(CALIBRATION_FILES.vendor));
  const equalizer = { kind: 'parametric', filterCount: 3, limits: DEFAULT_LIMITS };
  const advice = await runInSlices(computeAdvice(levels, { min: 40, max: 10000 }, equalizer));
  printResult('EQ advice', formatEqualizerText(advice));
}

async function runAnalysis({
  settings,
  microphone,
  analysis,
  calibrations,
  resonances,
  levelMonitor,
  platform,
}) {
  platform.files.setPickedFile('microphone.txt', CALIBRATION_FILES.vendor);
  await microphone.start();
  await calibrations.saveDraft(await calibrations.importDraft());
  await levelMonitor.whenLoaded;
  levelMonitor.setScreenVisible(true);
  resonances.startListening();
  for (const engineSettings of ENGINE_SETTINGS) {
    settings.update(engineSettings);
    platform.audio.pushSamples(SIGNAL);
    printResult(`${engineSettings.mode} readings`, { unit: analysis.unit, ...analysis.readings });
    printResult(`${engineSettings.mode} curve`, listLevelsDb(analysis.getCurve('averaged')));
  }
  await microphone.stop();
  printResult(
    'resonances',
    resonances.rows.map(({ frequencyHz, heightDb }) => ({ frequencyHz, heightDb })),
  );
  printResult('level monitor', levelMonitor.levels);
}

async function runStorageAndExport({ references, exporting, platform }) {
  await references.saveReference(references.freezeMeasurement().value, 'Tür 왼쪽');
  const restarted = await createTestStores({ documents: platform.documents });
  await restarted.references.renameReference(references.items[0].id, 'Tür 오른쪽');
  printResult('stored reference', { ...restarted.references.items[0], createdAt: null });
  await exporting.exportMeasurementCsv(
    { ...references.items[0], createdAt: '2027-01-08T12:00:00.000Z' },
    'Before',
  );
  printResult('CSV', utf8toString(platform.files.sharedFiles[0].chunks[0]));
}

async function runGenerator({ generator, platform }) {
  for (const waveform of ['sine', 'pink', 'sweep']) {
    await generator.play({ waveform });
    printResult(
      `${waveform} signal`,
      Array.from(platform.audio.playback.samples.subarray(0, 2000)),
    );
  }
  await generator.stop();
}

runAsyncScript(async () => {
  // A fixed clock keeps the level monitor's timeline independent of the runtime's speed.
  Date.now = () => Date.UTC(2027, 0, 8);
  // The bare VM has no setInterval, and in Node an interval would keep the process alive.
  globalThis.setInterval = globalThis.clearInterval = () => {};
  const stores = await createTestStores();
  await runReaders();
  await runAnalysis(stores);
  await runStorageAndExport(stores);
  await runGenerator(stores);
});
