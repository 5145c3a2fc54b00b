import type { AudioIoModule, NativeStateChange } from '../../../modules/audio-io/types';
import type { AudioEvent } from '../audio';
import type { AppState } from '../platform';
import type { Unsubscribe } from '../subscription';

function isAppState(change: NativeStateChange): change is AppState {
  return change === 'background' || change === 'foreground';
}

export function subscribeToAudioEvents(
  audioIo: AudioIoModule,
  listener: (event: AudioEvent) => void,
): Unsubscribe {
  const subscription = audioIo.addListener('onAudioStateChange', ({ change }) => {
    if (!isAppState(change)) listener(change);
  });
  return () => subscription.remove();
}

/**
 * Uses the module's own events, so the stores get `background` exactly when native code ends the
 * streams. React Native's AppState also reports it for Android's permission dialog and share sheet.
 */
export function subscribeToAppState(
  audioIo: AudioIoModule,
  listener: (state: AppState) => void,
): Unsubscribe {
  const subscription = audioIo.addListener('onAudioStateChange', ({ change }) => {
    if (isAppState(change)) listener(change);
  });
  return () => subscription.remove();
}
