export const en = {
  title: 'Export',
  spectrum: 'Spectrum',
  working: 'Preparing the file…',
  picture: {
    title: 'PNG of this view',
    detail: 'With readings, legend and date',
  },
  averaged: {
    title: 'CSV of the averaged data',
    detail: 'The curve that the Analyzer shows',
    fileSuffix: 'averaged',
  },
  current: {
    title: 'CSV of the current frame',
    detail: 'Without averaging',
    fileSuffix: 'frame',
  },
  references: 'CSV of a reference',
  problem: {
    notStarted: 'There is no measurement yet. Press Start and measure for a few seconds.',
    incomplete: 'The curve is not complete yet. Try again in a moment.',
    silent:
      'The input delivers only silence. Check that the microphone is connected and not muted.',
    allHidden: 'Every curve is hidden. Tap one in the legend to show it.',
  },
};
