export { LevelLogsScreen as default } from '../screens/levelMonitor/LevelLogsScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
