import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** Unmounts live content while another screen covers it, so that it costs nothing there. */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
