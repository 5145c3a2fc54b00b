export { AnalyzerScreen as default } from '../../screens/analyzer/AnalyzerScreen';
export { ErrorScreen as ErrorBoundary } from '../../screens/shell/ErrorScreen';
