export { ToolsScreen as default } from '../../screens/tools/ToolsScreen';
export { ErrorScreen as ErrorBoundary } from '../../screens/shell/ErrorScreen';
