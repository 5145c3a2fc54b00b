import { createLocale } from '../../src/i18n/locale';
import { EMPTY_READINGS } from '../../src/measurement/readings';
import { drawExportPicture } from '../../src/render/exportPicture/drawExportPicture';
import { loadNodeGraphics } from '../stand-ins/nodeGraphics';
import { renderPixels } from '../support/pixels';
import { createSine, mixSignals } from '../support/signals';
import { expect, startAnalysis, test } from './support/app';
import { MICROPHONE_RATE_HZ } from './support/browser';
import { selectCaptureChoice, stopRecording, waitUntilRecorded } from './support/capture';
import {
  BRIGHT_THRESHOLD,
  decodeFrameMasks,
  decodeSoundtrack,
  measureAmplitudes,
  readVideoTrack,
  SOUNDTRACK_RATE_HZ,
} from './support/clips';
import { readDownload } from './support/downloads';

const LOCAL_TIME = '2027-03-04T15:16:17';
const SYNC_TOLERANCE_SECONDS = 0.1;
/** [x, y, width, height] in a portrait frame. */
const REGIONS = {
  level: [120, 130, 200, 40],
  peak: [480, 130, 200, 40],
  date: [440, 1228, 262, 24],
  toneBar: [429, 324, 1, 800],
  clickBar: [615, 324, 1, 800],
};

/** 1 kHz at −30 dBFS, with a click of 20 ms at 8 kHz every 3 s. */
function createToneWithClicks() {
  const sampleRateHz = MICROPHONE_RATE_HZ;
  return mixSignals(
    createSine({ hz: 1000, levelDbfs: -30, seconds: 3, sampleRateHz }),
    createSine({ hz: 8000, levelDbfs: -20, seconds: 0.02, sampleRateHz }),
  );
}

/** Returns the masks of an overlay that is drawn from the tone's definition and `LOCAL_TIME`. */
async function renderExpectedOverlay() {
  const content = {
    drawing: () => {},
    legend: [],
    readings: { ...EMPTY_READINGS, levelDb: -30, peak: { frequencyHz: 1000 } },
    unit: 'dBFS rel.',
    weighting: 'Z',
    modeLabel: '1/3 oct',
    inputName: 'Microphone',
    date: new Date(LOCAL_TIME),
  };
  const drawing = (painter) => {
    painter.canvas.scale(2, 2);
    drawExportPicture(painter, { x: 0, y: 0, width: 360, height: 640 }, content);
  };
  const options = { locale: createLocale('system', ['en-GB']) };
  const size = { width: 720, height: 1280 };
  const getPixel = renderPixels(await loadNodeGraphics(), size, drawing, options);
  return ([x, y, width, height]) =>
    Array.from({ length: width * height }, (_, index) =>
      Number(getPixel(x + (index % width), y + index / width)[1] > BRIGHT_THRESHOLD),
    ).join('');
}

const countBrightPixels = (mask) => mask.replaceAll('0', '').length;
const getMedian = (values) => values.sort((first, second) => first - second)[values.length >> 1];

/** The pixels in which the masks differ, as a share of the bright pixels of `expected`. */
function measureMaskError(actual, expected) {
  const differentCount = [...expected].filter((pixel, index) => pixel !== actual[index]).length;
  return differentCount / countBrightPixels(expected);
}

function listClickTimesSeconds(soundtrack) {
  const windowSeconds = 0.005;
  return measureAmplitudes(soundtrack, 8000, windowSeconds)
    .flatMap((amplitude, index) => (amplitude > 0.2 ? [index * windowSeconds] : []))
    .filter((time, index, times) => index === 0 || time > times[index - 1] + 1);
}

test('acceptance check 10: Video capture', async ({ openApp }) => {
  test.slow();
  const page = await openApp({
    microphone: createToneWithClicks(),
    initScript: `Date = class extends Date {
      constructor(...values) { super(...(values.length ? values : ['${LOCAL_TIME}'])); }
    }`,
  });
  await startAnalysis(page);
  await selectCaptureChoice(page, 'video');
  await waitUntilRecorded(page, 10);
  await stopRecording(page);
  const { name, bytes } = await readDownload(page.getByTestId('capture-share'));
  const track = await readVideoTrack(bytes);
  const soundtrack = await decodeSoundtrack(page, bytes);
  const frames = await decodeFrameMasks(page, track, REGIONS);

  await test.step('the file is 10 s of 720p', () => {
    expect(name).toBe('Spectrum_2027-03-04_15-16-17.mp4');
    expect(track.config).toMatchObject({ codedWidth: 720, codedHeight: 1280 });
    expect(soundtrack.length / SOUNDTRACK_RATE_HZ).toBeGreaterThanOrEqual(10);
    expect(frames.at(-1).seconds).toBeGreaterThan(9);
  });

  await test.step('the tone is in the sound, amplified and unclipped', () => {
    expect(getMedian(measureAmplitudes(soundtrack, 1000, 0.1))).toBeGreaterThan(0.15);
    expect(getMedian(measureAmplitudes(soundtrack, 3000, 0.1))).toBeLessThan(0.001);
  });

  await test.step('the picture shows the bar of the tone, its readings and the date', async () => {
    const getExpectedMask = await renderExpectedOverlay();
    for (const frame of frames) expect(countBrightPixels(frame.toneBar)).toBeGreaterThan(400);
    for (const region of ['level', 'peak', 'date']) {
      const expected = getExpectedMask(REGIONS[region]);
      const errors = frames.map((frame) => measureMaskError(frame[region], expected));
      expect(getMedian(errors), region).toBeLessThan(0.02);
    }
  });

  await test.step('each click appears in the picture within 100 ms of its sound', () => {
    const clickTimesSeconds = listClickTimesSeconds(soundtrack);
    // The average holds a click for 1.4 s. Dropped frames do not affect this comparison.
    const listClickVisibilities = (minDelaySeconds, maxDelaySeconds) =>
      frames
        .filter(({ seconds }) =>
          clickTimesSeconds.some(
            (time) => seconds > time + minDelaySeconds && seconds < time + maxDelaySeconds,
          ),
        )
        .map((frame) => countBrightPixels(frame.clickBar) > 300);
    expect(clickTimesSeconds.length).toBeGreaterThanOrEqual(3);
    expect(new Set(listClickVisibilities(-1, -0.02))).toEqual(new Set([false]));
    expect(new Set(listClickVisibilities(SYNC_TOLERANCE_SECONDS, 1))).toEqual(new Set([true]));
  });
});
