export const en = {
  import: 'Import a file',
  matchWithoutFile: 'Match without a file',
  reading: 'Reading the file',
  empty:
    'To read dB SPL, import your microphone’s calibration file, or match a calibrator or a sound level meter.',
  list: {
    none: 'None',
    noneDetail: 'Relative readings, in dBFS',
    curveOnly: 'Curve only, dBFS rel.',
    placeholder: 'Sensitivity {{sensitivity}} dB, placeholder',
    estimated: 'Sensitivity {{sensitivity}} dB, est.',
    typed: 'Sensitivity {{sensitivity}} dB',
    matched: 'Sensitivity {{sensitivity}} dB, matched',
    noFile: 'No file',
    points: '{{pointCount}} points',
  },
  actions: {
    open: 'Actions for {{name}}',
    edit: 'Edit name and sensitivity',
    match: 'Match a calibrator or meter',
    curveOnly: 'Correct the curve only',
    removesSensitivity: 'Removes the sensitivity',
    deleteTitle: 'Delete this calibration?',
    deleteMessage: '“{{name}}” and its sensitivity will be removed from the app.',
  },
  suspended: {
    title: 'Calibration suspended',
    message: 'It belongs to “{{input}}”. Until that input is in use, readings are relative.',
    move: 'Use it with “{{input}}”',
  },
  preview: {
    label: 'Frequency response of the microphone, in dB over Hz',
    range: '{{pointCount}} points from {{from}} to {{to}} Hz.',
    resampled: 'Resampled from {{rowCount}} rows.',
    omitted: 'Rows outside 1 Hz–30 kHz left out: {{rowCount}}.',
  },
  form: {
    title: 'Microphone calibration',
    name: 'Name',
    nameMissing: 'Enter a name.',
    sensitivity: 'Sensitivity (dB SPL at 0 dBFS)',
    match: 'Match',
    hint: {
      placeholder:
        'A placeholder: this file does not give the sensitivity. Match it, or type your own.',
      estimated:
        'Not verified on this input. Readings show “est.” until you match it or type your own.',
      general:
        'The sound level that reaches full scale, usually 90 to 140 dB. It is not the file’s Sens Factor.',
    },
  },
  question: {
    title: 'The sensitivity is unknown',
    message: 'With the placeholder, levels can be 30 dB off. How do you want to go on?',
    matchDetail: 'True dB SPL, in 3 seconds',
    curveOnlyDetail: 'Enough to set an EQ. Stays dBFS rel.',
    useValue: 'Use this value, {{sensitivity}} dB',
    useValueDetail: 'dB SPL, marked “est.”',
  },
  match: {
    title: 'Match a known level',
    input: 'Input: {{input}}',
    calibrator: {
      name: 'Calibrator',
      instruction: 'Fit the calibrator firmly on the microphone and switch it on.',
      level: 'Calibrator’s level',
    },
    meter: {
      name: 'Another meter',
      instruction: 'Play steady pink noise, and hold both microphones side by side.',
      weighting: 'That meter’s weighting',
      level: 'That meter’s reading',
    },
    measure: 'Measure and save',
    measuring: 'Measuring for 3 seconds. Hold still.',
    failure: {
      clipped: 'The input clipped. Use a lower level or less input gain, then measure again.',
      tooQuiet:
        'The signal was too quiet. Check the sound source and the input, then measure again.',
      unsteady:
        'The level was not steady. Keep the sound constant and the microphone still, then measure again.',
      noTone:
        'No calibrator tone was heard. Check that it is on and fits tightly, then measure again.',
      interrupted: 'The sound input was interrupted. Measure again.',
    },
  },
  problem: {
    title: 'Unrecognised calibration file',
    tooLarge: 'The file is over 2 MB. Choose a text file with rows of Hz and dB.',
    notText: 'The file is not text. Choose a text file with rows of Hz and dB.',
    markup:
      'The file is a web page, not text with rows of Hz and dB. Download the text file itself.',
    readFailed: 'The file could not be opened. Copy it to this device and try again.',
    equalizerList:
      'The file is a list of EQ filters, not a curve. Choose a file with rows of Hz and dB.',
    noAudioBand:
      'The file covers too little of the range from 20 Hz to 20 kHz. Its first column must be in Hz.',
    levelNotInDb:
      'The level in line {{lineNumber}} is not between −200 and 200 dB. The second column must be in dB.',
    tooFewPoints:
      'Too few points: {{pointCount}}. At least {{minPointCount}} rows of Hz and dB are needed, from 1 Hz to 30 kHz.',
    malformedRow:
      'Line {{lineNumber}} cannot be read. Write it as two plain numbers, such as 1000 -0.5.',
    ambiguousComma:
      'In line {{lineNumber}}, a comma could separate columns or decimals. Save the file with tabs or semicolons between the columns.',
    ambiguousGrouping:
      'In line {{lineNumber}}, the frequency’s separator could mark thousands or decimals. Save the file without thousands separators.',
    notAscending:
      'The frequency in line {{lineNumber}} does not ascend. Each row needs a higher one than the row before.',
    levelOutOfRange:
      'The level in line {{lineNumber}} is out of range. A correction lies between −40 and 40 dB.',
  },
};
