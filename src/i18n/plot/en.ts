export const en = {
  live: 'Live',
  hold: 'Hold',
  curves: 'Curves',
  fit: 'Fit',
  difference: '{{difference}} dB vs {{name}}',
  exitFullScreen: 'Exit full screen',
  beforeStart: 'Press Start to see what you hear.',
  noWebGl:
    'The plot needs WebGL. Turn on graphics acceleration in your browser’s settings, then reload.',
  summary: {
    bands: 'Spectrum in {{bandCount}} bands from {{from}} to {{to}} Hz.',
    line: 'Spectrum from {{from}} to {{to}} Hz.',
    highest: '{{name}}: highest level {{level}} dB at {{frequency}} Hz.',
    others: 'Also shown: {{names}}.',
  },
};
