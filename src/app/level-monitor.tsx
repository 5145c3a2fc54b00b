export { LevelMonitorScreen as default } from '../screens/levelMonitor/LevelMonitorScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
