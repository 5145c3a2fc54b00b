import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { AudioIoModule } from '../../../modules/audio-io/types';
import type { Device } from '../platform';
import { subscribeToAppState } from './stateChanges';

function setKeepAwake(isEnabled: boolean): void {
  const result = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
  // Android rejects while the app has no activity.
  result.catch((error) => console.warn(`setKeepAwake(${isEnabled}) failed`, error));
}

export function createDevice(audioIo: AudioIoModule): Device {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    subscribeToAppState: (listener) => subscribeToAppState(audioIo, listener),
    setKeepAwake,
    vibrate: () => void notificationAsync(NotificationFeedbackType.Warning),
    createUuid: randomUUID,
    openSystemSettings: openSettings,
  };
}
