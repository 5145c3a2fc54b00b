import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import { isSameDevice, type AudioDevice, type PermissionStatus } from '../platform/audio';
import type { Platform } from '../platform/platform';
import type { SettingsStore } from './settingsStore';

interface Dependencies {
  platform: Platform;
  settings: SettingsStore;
}

/** A Bluetooth microphone is a processed, narrow-band hands-free link. */
export function isUsableInput(input: AudioDevice): boolean {
  return input.kind !== 'bluetooth';
}

/** The microphone permission and the inputs that can be opened. */
export class InputStore {
  permission: PermissionStatus = 'undetermined';
  devices: readonly AudioDevice[] = [];
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    const { audio, device } = dependencies.platform;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, devices: observableRef });
    audio.subscribeToEvents((event) => {
      if (event === 'inputListChanged' || event === 'inputLost') void this.refresh();
    });
    device.subscribeToAppState((state) => {
      if (state === 'foreground') void this.refresh();
    });
    void this.refresh();
  }

  /** The input that the next Start opens: the user's choice while it is connected. */
  get selectedDevice(): AudioDevice | null {
    const { preferredInput } = this.dependencies.settings.values;
    const preferred = this.devices.find(
      (input) => preferredInput && isSameDevice(input, preferredInput),
    );
    return preferred ?? this.devices[0] ?? null;
  }

  setPermission(permission: PermissionStatus): void {
    this.permission = permission;
  }

  async requestPermission(): Promise<void> {
    this.setPermission(await this.dependencies.platform.audio.requestPermission());
    await this.refresh();
  }

  /** Never rejects: after a failure the previous values stay, and Start reports the cause. */
  async refresh(): Promise<void> {
    const { audio } = this.dependencies.platform;
    try {
      const [permission, inputs] = await Promise.all([audio.getPermission(), audio.listInputs()]);
      runInAction(() => {
        // A system that will prompt again reports `undetermined` after a denial.
        if (permission !== 'undetermined') this.permission = permission;
        this.devices = inputs.filter(isUsableInput);
      });
    } catch (error) {
      console.warn('Listing the audio inputs failed', error);
    }
  }
}
