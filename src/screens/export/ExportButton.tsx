export function ExportButton(_: { view: 'analyzer' | 'spectrogram' }): null {
  return null;
}
