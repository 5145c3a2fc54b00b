export { CalibrationScreen as default } from '../screens/calibration/CalibrationScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
