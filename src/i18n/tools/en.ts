export const en = {
  calibration: {
    title: 'Calibration',
    detail: 'Load a microphone’s file and read dB SPL',
  },
  tune: {
    title: 'Tune',
    detail: 'Measure a car or a room, get EQ settings, hand over a report',
  },
  resonances: {
    title: 'Resonances',
    detail: 'Find feedback, room modes and hum',
  },
  levelMonitor: {
    title: 'Level monitor',
    detail: 'Watch a rolling LAeq against your limit, with a log',
  },
};
