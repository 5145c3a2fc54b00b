export { CaptureReviewScreen as default } from '../screens/capture/CaptureReviewScreen';
export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen';
