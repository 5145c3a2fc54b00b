export const en = {
  beforeStart: 'Press Start to follow the sound over time.',
  latest: 'Latest',
  seconds: '{{seconds}} s',
  colors: 'Colours',
  automatic: 'Fit to the signal',
  brightest: 'Brightest colour',
  darkest: 'Darkest colour',
  summary:
    'Spectrogram from {{minHz}} to {{maxHz}} Hz and from {{oldest}} to {{newest}} s. Colours from {{minDb}} to {{maxDb}} dB.',
};
