import { createSilence } from './signals';

/** One-sample clicks at every whole second from 1 s on. */
export function createClicks(seconds, sampleRateHz = 48000) {
  const samples = createSilence(seconds, sampleRateHz);
  for (let second = 1; second < seconds; second++) samples[second * sampleRateHz] = 0.9;
  return samples;
}

/** The centers of the runs of bright pixels among `getPixel(0…length − 1)`. */
export function findBrightCenters(length, getPixel) {
  const isBright = (index) => index < length && getPixel(index)[1] > 128;
  const centers = [];
  for (let index = 0; index < length; index++) {
    const startIndex = index;
    while (isBright(index)) index++;
    if (index > startIndex) centers.push((startIndex + index) / 2);
  }
  return centers;
}
