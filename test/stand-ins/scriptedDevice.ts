import type { AppState, Device } from '../../src/platform/platform';

export class ScriptedDevice implements Device {
  languageTags = ['en-GB'];
  isKeptAwake = false;
  vibrationCount = 0;
  openSystemSettings = null;
  private readonly listeners = new Set<(state: AppState) => void>();
  /** Shared, so that ids stay unique across the simulated restarts of a test. */
  private static uuidCount = 0;

  setAppState(state: AppState): void {
    for (const listener of this.listeners) listener(state);
  }

  getLanguageTags() {
    return this.languageTags;
  }

  subscribeToAppState(listener: (state: AppState) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  vibrate() {
    this.vibrationCount++;
  }

  createUuid() {
    return `00000000-0000-4000-8000-${String(++ScriptedDevice.uuidCount).padStart(12, '0')}`;
  }
}
