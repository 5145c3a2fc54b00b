export const en = {
  intro: 'Press Start to begin a log. It continues on other screens while analysis runs.',
  disclaimer: 'For guidance only, with no legal standing.',
  window: 'Rolling window',
  minutes: '{{minutes}} min',
  coverage: {
    full: 'Whole window measured',
    partial: '{{measured}} of {{window}} measured',
  },
  clipped: 'The input clipped: these are lower bounds.',
  waiting: 'Waiting for sound',
  notMeasured: 'Press Start to see the headroom',
  headroom: 'dB headroom',
  excess: 'dB too loud',
  state: {
    within: 'Within the limit',
    near: 'Near the limit',
    over: 'Over the limit',
    uncertain: 'May be over the limit',
  },
  limit: {
    title: 'Limit',
    value: 'Limit {{limit}} dB',
    set: 'Set a limit',
    setDetail: 'See how much headroom is left',
    field: 'Highest LAeq over {{minutes}} min',
    hint: 'Amber from {{margin}} dB under the limit, red above it.',
    remove: 'Remove the limit',
  },
  calibrate: {
    title: 'Calibrate to use a limit',
    detail: 'A limit needs reliable dB SPL',
    explanation:
      'A limit needs dB SPL, and a placeholder sensitivity can be 30 dB off. Match a calibrator or a meter, type the sensitivity, or import a UMIK file.',
  },
  chart: {
    now: 'now',
    shortTerm: 'Short-term LAeq',
    empty: 'Level history. Nothing measured.',
    summary:
      'Level history of the last {{minutes}} min. Rolling LAeq from {{min}} to {{max}} {{unit}}, gaps: {{gapCount}}.',
  },
  finish: {
    action: 'Finish',
    title: 'Finish this log?',
    message:
      'Analysis stops and the rolling figures are cleared. The log stays under Logs. For a break, use Stop instead.',
    confirm: 'Finish the log',
  },
  logs: {
    title: 'Logs',
    fileName: 'Level log',
    empty: 'No logs yet. Press Start in the Level monitor to begin one.',
    reading: 'Reading…',
    running: 'Logging',
    paused: 'Log paused',
    active: 'Current log',
    measured: '{{duration}} measured',
    unreadable: 'Cannot be read',
    damaged:
      'Damaged parts of this log: {{partCount}}. They count as gaps, and their files are untouched.',
    newerVersion:
      'Parts of this log from a newer version of the app: {{partCount}}. They count as gaps until you update the app.',
    deleteTitle: 'Delete this log?',
    deleteMessage: 'This cannot be undone.',
    deleteActive:
      'This is the current log. Analysis stops and the rolling figures are cleared. This cannot be undone.',
    deleteFailed: 'The log could not be deleted completely. Try again.',
  },
  writeFailed:
    'The Level monitor cannot save. Free some space and keep the app open: it holds the data and keeps trying.',
  settingsUnreadable:
    'The Level monitor’s limit and window could not be read. Set them again. Your logs are untouched.',
};
