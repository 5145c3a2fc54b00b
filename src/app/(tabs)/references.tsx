export { ReferencesScreen as default } from '../../screens/references/ReferencesScreen';
export { ErrorScreen as ErrorBoundary } from '../../screens/shell/ErrorScreen';
