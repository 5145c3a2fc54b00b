import { router } from 'expo-router';

/** Falls back to the Analyzer when the screen was opened by its URL. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
