export { SpectrogramScreen as default } from '../screens/spectrogram/SpectrogramScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
