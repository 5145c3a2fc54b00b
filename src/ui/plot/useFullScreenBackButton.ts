import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

interface FullScreenPlot {
  isFullScreen: boolean;
  toggleFullScreen(): void;
}

/** Makes Android's back button leave full screen instead of the screen. Call it in an observer. */
export function useFullScreenBackButton(plot: FullScreenPlot): void {
  const { isFullScreen } = plot;
  useEffect(() => {
    if (!isFullScreen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      plot.toggleFullScreen();
      return true;
    });
    return () => subscription.remove();
  }, [plot, isFullScreen]);
}
