export { TuneScreen as default } from '../screens/tune/TuneScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
