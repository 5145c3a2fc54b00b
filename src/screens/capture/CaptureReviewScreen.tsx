export function CaptureReviewScreen(): null {
  return null;
}
