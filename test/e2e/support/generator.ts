/** Selects the named chips on the Generator, and returns to the Analyzer. */
export async function selectGeneratorOptions(page, ...optionNames) {
  await page.getByTestId('tab-generator').click();
  for (const name of optionNames) await page.getByRole('radio', { name, exact: true }).click();
  await page.getByTestId('tab-index').click();
}

/** An init script that taps whatever the page connects to an audio output. */
export function installOutputProbe() {
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (destination, ...indexes) {
    if (destination instanceof AudioDestinationNode) {
      window.outputProbe = connect.call(this, new AnalyserNode(this.context, { fftSize: 32768 }));
    }
    return connect.call(this, destination, ...indexes);
  };
}

/** The level of the mean of both output channels. Needs `installOutputProbe`. */
export function readOutputLevelDbfs(page) {
  return page.evaluate(() => {
    if (window.outputProbe?.context.state !== 'running') return -Infinity;
    const samples = new Float32Array(window.outputProbe.fftSize);
    window.outputProbe.getFloatTimeDomainData(samples);
    const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
    return 10 * Math.log10((2 * energy) / samples.length);
  });
}
