export { AboutScreen as default } from '../screens/settings/AboutScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
