export const en = {
  onboarding: {
    title: 'See what you hear',
    microphone: 'The analyzer needs the microphone, and uses it only while you measure.',
    privacy: 'Everything stays on this device. No account, no network.',
    relative:
      'The built-in microphone gives relative readings; for dB SPL, go to Tools › Calibration.',
    continue: 'Continue',
  },
  mode: {
    title: 'Resolution',
    fft: 'Every frequency, as a line',
    oct1: 'Octave bands',
    oct3: 'Third-octave bands, as on a 31-band equalizer',
    oct6: 'Sixth-octave bands',
  },
  scale: {
    title: 'Frequency scale',
    log: 'Log',
    lin: 'Lin',
    logDetail: 'Equal width per octave',
    linDetail: 'Equal width per hertz',
  },
  weighting: {
    title: 'Weighting',
    A: 'Like the ear at low levels; used for noise limits',
    C: 'Like the ear at high levels; keeps most of the bass',
    Z: 'Flat; use it to set an equalizer',
  },
  averaging: {
    title: 'Averaging',
    chip: 'Avg {{value}}',
    offChip: 'No avg',
    expSlowChip: 'Slow',
    off: 'Off',
    expSlow: 'Exponential slow',
    seconds: '{{seconds}} s',
  },
  reset: 'Reset',
  view: 'View',
  more: 'More',
  input: {
    title: 'Input',
    empty: 'No input is listed yet. Connect a microphone, allow its use and press Start.',
  },
  lostSamples: '{{sampleCount}} samples lost',
  denied: {
    title: 'Microphone access is off',
    phone: 'Allow it in the system settings to measure.',
    browser:
      'Open the site settings beside the address bar, allow the microphone, then press Start.',
    openSettings: 'Open settings',
  },
  failure: {
    noInput: {
      title: 'No microphone found',
      message: 'Connect one and press Start. Bluetooth microphones cannot measure.',
    },
    inputBusy: {
      title: 'The microphone is busy',
      message: 'End the call or close the app that uses it, then press Start.',
    },
    unknown: {
      title: 'The microphone did not start',
      message: 'Reconnect it or choose another input, then press Start.',
    },
  },
  paused: {
    title: 'Paused',
    background: 'The microphone is off while you are in another app.',
    interrupted: 'A call, an alarm or another app interrupted the sound.',
    inputSilenced: 'The system muted the microphone.',
    inputLost: 'The input was unplugged or changed.',
    systemReset: 'The audio system restarted.',
  },
};
