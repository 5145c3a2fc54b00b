export const en = {
  steps: {
    measure: 'Measure',
    target: 'Target',
    compare: 'Compare',
    advice: 'EQ',
    report: 'Report',
  },
  side: 'Side',
  sides: {
    left: 'Left',
    right: 'Right',
    both: 'Both',
  },
  slots: {
    left: {
      before: 'Left before',
      after: 'Left after',
    },
    right: {
      before: 'Right before',
      after: 'Right after',
    },
    both: {
      before: 'Both before',
      after: 'Both after',
    },
  },
  curves: {
    before: 'Before',
    after: 'After',
    predicted: 'Predicted',
  },
  next: 'Next: {{name}}',
  increase: '{{label}}: increase',
  decrease: '{{label}}: decrease',
  restoreDefaults: 'Restore the defaults',
  deviationFromTarget: 'Deviation from the target',
  fileRefused: 'Unrecognised curve file',
  newJob: {
    action: 'New job',
    title: 'Delete this job and start a new one?',
    message:
      'Its EQ advice, customer and notes are deleted. Your references, target curves and shop name stay.',
  },
  measure: {
    empty:
      'Turn the EQ off. One tap measures 3 s of quiet, then pink noise while you move the microphone.',
    start: {
      left: 'Measure left',
      right: 'Measure right',
      both: 'Measure both',
    },
    repeat: 'Repeat',
    measureAgain: 'Measure again',
    keep: 'Keep',
    stage: 'Measurement',
    notMeasured: 'Not measured',
    afterHint:
      'Enter the EQ in your processor, then measure at the same volume. The job waits here.',
    fadedByNoise:
      'Faded bands: {{bandCount}}. They are less than 10 dB above the quiet, and left out of the advice.',
    fadedByFile: 'Faded bands: {{bandCount}}. The file does not cover them.',
    interrupted: 'The measurement was interrupted, and nothing was saved. Measure again.',
    tooQuiet:
      'No band rose 10 dB above the quiet, so nothing was saved. Turn the noise up and measure again.',
    unsaved: 'This measurement is in the job, but not among your references.',
    import: 'Import a measurement',
    useReference: 'Use a reference',
    remove: 'Remove from the job',
    removeMessage:
      'EQ advice that is based on this measurement goes with it. A saved reference stays.',
  },
  warnings: {
    clipped: {
      title: 'The input clipped',
      message: 'Turn the volume down and repeat.',
    },
    samplesLost: {
      title: 'Samples were lost',
      message: 'Close other apps and repeat.',
    },
    unsteady: {
      title: 'The noise was not steady',
      message: 'It dropped out, or something hit the microphone. Repeat the measurement.',
    },
  },
  setup: {
    title: 'Setup',
    duration: 'Averaging time',
    seconds: '{{value}} s',
    untilStopped: 'Until stopped',
    resolution: 'Resolution',
    sources: {
      phone: 'From this phone',
      external: 'From elsewhere',
    },
    externalHint:
      'The phone stays silent and waits for the noise, from a USB stick for example. The Generator saves pink noise as a WAV file.',
    playNoise: 'Play the noise ({{side}})',
    stopNoise: 'Stop the noise',
  },
  run: {
    quiet: {
      title: 'Keep quiet',
      message: 'Measuring the background. No noise or music yet.',
    },
    waiting: {
      title: 'Start the pink noise',
      message:
        'Averaging begins by itself. If the noise was already playing, cancel, pause it and measure again.',
    },
    leadIn: {
      title: 'Get ready',
      message: 'Hold the microphone where the listener’s head is.',
    },
    averaging: {
      title: 'Move the microphone',
      message: 'Slow loops around the listener’s head, from ear to ear.',
    },
    finish: 'Stop and save',
  },
  target: {
    kinds: {
      flat: 'Flat',
      room: 'Room',
      car: 'Car',
      file: 'File',
    },
    import: 'Import another target',
    bassDb: 'Bass shelf',
    bassHz: 'Shelf frequency',
    tiltDbPerOctave: 'Tilt above 1 kHz',
    perOctave: '{{value}} dB/oct',
    alignedTo: 'Aligned to',
    notAligned: 'The target takes its level from the job’s first measurement.',
    highPass: 'High-pass',
    lowPass: 'Low-pass',
    crossoverHint:
      'A Linkwitz-Riley slope for a single driver. It shapes the target, and does not filter the noise.',
    slope: 'Slope in dB per octave',
    off: 'Off',
    switchOff: 'Switch off',
    show: 'Show on the Analyzer',
    showDetail: '±3 dB, in the octave views',
  },
  range: {
    title: 'Range',
    from: 'From',
    to: 'To',
    notAscending: 'The end must lie above the start.',
    hint: 'What the speakers can play. Deviations, the EQ and the report all use this range.',
    tooFewBands: 'The range holds too few usable bands. Widen it, or measure louder.',
  },
  compare: {
    empty: 'Press Start to compare the live sound.',
    deviation: 'RMS deviation',
    offset: 'Level difference',
    first: 'Curve',
    second: 'Compared with',
    shapeOnly: 'These curves share no level scale, so only their shapes are compared.',
  },
  advice: {
    empty: 'The advice needs this side’s measurement before EQ.',
    equalizer: 'Equalizer',
    kinds: {
      parametric: 'Parametric',
      graphic10: '10-band',
      graphic31: '31-band',
    },
    filters: 'Filters',
    limits: {
      maxBoostDb: 'Highest total boost',
      maxCutDb: 'Deepest cut per filter',
      maxLevelDropDb: 'Largest drop in mean level',
      minQ: 'Lowest Q',
      maxQ: 'Highest Q',
    },
    calculate: 'Calculate the EQ',
    calculating: 'Calculating the EQ',
    share: 'Share',
    deviation: 'Deviation',
    channelGain: 'Channel gain',
    frequency: 'Frequency',
    gain: 'Gain',
    noFilters: 'No filter improves this range.',
    headroom: 'Without headroom for this gain, lower all channel gains by the same amount.',
    outdated: 'The measurement or a setting has changed since this was calculated.',
    uncorrected: 'No calibration file: the advice includes the microphone’s own response.',
    shapeOnly:
      'This side and the target share no level scale. The channel gain only makes up for the filters.',
  },
  report: {
    title: 'Tuning report',
    empty: 'The report needs at least one measurement.',
    shop: 'Shop',
    customer: 'Customer or vehicle',
    notes: 'Notes',
    lengthLimit: 'The page has room for {{maxLength}} characters.',
    create: 'Create the PDF',
    creating: 'Creating the PDF…',
    date: 'Date',
    plot: 'Level in dB over frequency in Hz',
    method: 'Deviation',
    methodText:
      'RMS of the difference from the target about its mean, {{range}}. Lower is better. Faded bands are left out.',
    warning: 'Caution',
    imported: 'Imported file, calibration unknown',
    calibration: 'calibration “{{name}}”',
    corrected: 'microphone response corrected',
    uncorrected: 'microphone response not corrected',
    matched: 'matched to a known level',
  },
};
