// Peaking filters from the coefficients of the Audio EQ Cookbook. They share no code with the advice.

const SAMPLE_RATE_HZ = 48000;

function getCoefficients({ frequencyHz, gainDb, q }, sampleRateHz) {
  const amplitude = 10 ** (gainDb / 40);
  const radians = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const alpha = Math.sin(radians) / (2 * q);
  return {
    numerator: [1 + alpha * amplitude, -2 * Math.cos(radians), 1 - alpha * amplitude],
    denominator: [1 + alpha / amplitude, -2 * Math.cos(radians), 1 - alpha / amplitude],
  };
}

function getMagnitude([c0, c1, c2], radians) {
  return Math.hypot(
    c0 + c1 * Math.cos(radians) + c2 * Math.cos(2 * radians),
    c1 * Math.sin(radians) + c2 * Math.sin(2 * radians),
  );
}

export function getCookbookGainDb(filters, frequencyHz) {
  const radians = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return filters
    .map((filter) => getCoefficients(filter, SAMPLE_RATE_HZ))
    .reduce(
      (sumDb, { numerator, denominator }) =>
        sumDb +
        20 * Math.log10(getMagnitude(numerator, radians) / getMagnitude(denominator, radians)),
      0,
    );
}

/** `samples` after a processor that has been set to `filters` and `channelGainDb`. */
export function applyEqualizer(
  samples,
  { filters, channelGainDb = 0 },
  sampleRateHz = SAMPLE_RATE_HZ,
) {
  let signal = Float64Array.from(samples, (sample) => sample * 10 ** (channelGainDb / 20));
  for (const filter of filters) {
    const { numerator: b, denominator: a } = getCoefficients(filter, sampleRateHz);
    const output = new Float64Array(signal.length);
    for (let index = 2; index < signal.length; index++) {
      const feedforward =
        b[0] * signal[index] + b[1] * signal[index - 1] + b[2] * signal[index - 2];
      output[index] = (feedforward - a[1] * output[index - 1] - a[2] * output[index - 2]) / a[0];
    }
    signal = output;
  }
  return Float32Array.from(signal);
}

/** A measurement file of `filters` around `levelDb`, with eight rows centered in each sixth. */
export function createMeasurementText(filters, levelDb = 75) {
  const frequenciesHz = Array.from(
    { length: 488 },
    (_, index) => 10 ** (1.275 + (index + 0.5) / 160),
  );
  return frequenciesHz
    .map((hz) => `${hz.toFixed(2)}\t${(levelDb + getCookbookGainDb(filters, hz)).toFixed(2)}`)
    .join('\n');
}
