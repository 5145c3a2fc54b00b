export { ResonancesScreen as default } from '../screens/resonances/ResonancesScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
