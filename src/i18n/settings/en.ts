export const en = {
  analysis: 'Analysis',
  display: 'Display',
  fftSize: {
    title: 'FFT size',
    binWidth: 'Bin width {{binWidth}} Hz at {{sampleRate}} kHz',
    option: '{{binWidth}} Hz per bin, {{duration}} ms window',
  },
  window: {
    title: 'Window',
    hann: {
      label: 'Hann',
      detail: 'Right for most work',
    },
    flattop: {
      label: 'Flat-top',
      detail: 'Exact tone levels, wider peaks',
    },
    blackman: {
      label: 'Blackman',
      detail: 'Shows quiet tones beside loud ones',
    },
  },
  sixthGrid: {
    title: 'Sixth-octave bands',
    centered: {
      label: 'Centred on 1 kHz',
      detail: 'Every second band matches an equalizer fader',
    },
    iec: {
      label: 'IEC 61260-1',
      detail: 'A band edge lies on 1 kHz, as in the standard',
    },
  },
  language: {
    title: 'Language',
    system: 'System language',
  },
  theme: {
    title: 'Theme',
    dark: 'Dark',
    light: 'Light',
  },
  tileSize: {
    title: 'Tile size',
    m: 'Medium',
    l: 'Large',
    xl: 'Extra large',
  },
  colorMap: {
    title: 'Colour map',
    inferno: 'Inferno',
    grey: 'Grey',
  },
  about: {
    title: 'About measurements',
    detail: 'What the numbers mean and how they are checked',
    relative: {
      title: 'Comparing: dBFS rel.',
      text: 'The built-in microphone shows what changed: before and after an EQ move, left against right, which note rings. Keep it in the same spot. Its numbers do not say how loud the sound is, and it colours deep bass and high treble.',
    },
    absolute: {
      title: 'True levels: dB SPL',
      text: 'Lab-grade levels need a calibrated measurement microphone with its file loaded. Match it to a calibrator or a meter that you trust. The app is not a certified sound level meter.',
    },
  },
  check: {
    title: 'Independent check',
    state: 'State',
    difference: 'Latest difference',
    verdict: {
      passed: 'Passed',
      failed: 'Failed',
      none: 'No verdict',
    },
    reason: {
      pending: 'Run the Analyzer for a few seconds.',
      tooQuiet: 'The signal is too quiet to compare.',
      lowFrequency: 'The bass is too deep for this FFT size. Choose a larger size or Z-weighting.',
    },
    method:
      'Each second the level is calculated twice, from the waveform and from the spectrum. The check fails if they differ by more than {{limit}} dB for two seconds in a row. It tests the calculation, not the microphone.',
    limits:
      'It gives no verdict below −100 dBFS, or with A- or C-weighting when the sound has strong bass that the FFT size cannot resolve.',
    hasFailed:
      'The check has failed since the app was opened. Restart the app and repeat any measurement that matters.',
  },
  capture: {
    title: 'Audio input',
    device: 'Device',
    sampleRate: 'Sample rate',
    source: 'Source or mode',
    lostSamples: 'Samples lost since Reset',
    empty: 'Shown once the Analyzer has been started.',
  },
};
