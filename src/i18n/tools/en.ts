export const en = {
  calibration: {
    title: 'Calibration',
    detail: 'Load a microphone’s file and read dB SPL',
  },
};
