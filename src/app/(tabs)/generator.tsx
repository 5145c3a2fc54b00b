export { GeneratorScreen as default } from '../../screens/generator/GeneratorScreen';
export { ErrorScreen as ErrorBoundary } from '../../screens/shell/ErrorScreen';
