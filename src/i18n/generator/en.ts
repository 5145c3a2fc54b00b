export const en = {
  signal: 'Signal',
  waveforms: {
    pink: 'Pink',
    white: 'White',
    sine: 'Sine',
    sweep: 'Sweep',
  },
  signalNames: {
    pink: 'Pink noise',
    white: 'White noise',
    sine: 'Sine {{frequency}} Hz',
    sweep: 'Sweep',
  },
  presets: 'Common frequencies',
  sweepLaw: 'Sweep type',
  laws: {
    log: 'Logarithmic',
    lin: 'Linear',
  },
  side: 'Side',
  sides: {
    left: 'Left',
    right: 'Right',
    both: 'Both',
    inverted: 'Inverted',
  },
  sideCodes: {
    left: 'L',
    right: 'R',
    both: 'L+R',
    inverted: 'L−R',
  },
  invertedHint: 'Both sides, the right one inverted. Correctly wired speakers now lose bass.',
  fields: {
    frequencyHz: 'Frequency',
    sweepSeconds: 'Duration',
    levelDbfs: 'Level',
    lowCutHz: 'Lowest frequency',
    highCutHz: 'Highest frequency',
  },
  noiseLimit: 'Noise stops at {{level}}, so that it never clips.',
  cuts: {
    title: 'Frequency range',
    low: 'Low cut',
    lowDetail: 'Protects a tweeter',
    high: 'High cut',
  },
  play: 'Play',
  playing: 'Playing',
  preparing: 'Preparing the signal',
  stop: 'Stop the generator',
  warnings: {
    highLevel: 'This level can damage speakers and hearing.',
    belowLowCut: 'The low cut does not apply to a sine. This tone is below it.',
    bluetooth:
      'The output is Bluetooth. Its delay and its codec skew the results; a cable or a WAV file is more exact.',
  },
  wav: {
    title: 'For a USB stick',
    save: 'Save as WAV',
    saving: 'Saving…',
    hint: 'Five minutes with the settings above, in 16-bit stereo. About 58 MB.',
  },
  notices: {
    outputChanged:
      'The generator stopped because the output changed. Check the volume, then start it again.',
    playFailed: 'The generator could not play. End any call, check the output and try again.',
  },
};
