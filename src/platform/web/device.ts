import type { Device } from '../platform';

const VIBRATION_MS = 300;

export function createDevice(): Device {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;

  async function requestWakeLock(): Promise<WakeLockSentinel | null> {
    try {
      return await navigator.wakeLock.request('screen');
    } catch {
      // A browser may refuse, for example in battery saver mode. Analysis works without it.
      return null;
    }
  }

  return {
    getLanguageTags: () => [...navigator.languages],
    subscribeToAppState(listener) {
      const handleChange = (): void =>
        listener(document.visibilityState === 'hidden' ? 'background' : 'foreground');
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    setKeepAwake(isEnabled) {
      void wakeLock?.then((sentinel) => sentinel?.release());
      wakeLock = isEnabled ? requestWakeLock() : null;
    },
    setInterfaceLanguage(language) {
      document.documentElement.lang = language;
    },
    vibrate: () => void navigator.vibrate?.(VIBRATION_MS),
    createUuid: () => crypto.randomUUID(),
    openSystemSettings: null,
  };
}
