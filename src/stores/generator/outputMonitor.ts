import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import { isSameDevice, type AudioDevice, type AudioSystem } from '../../platform/audio';
import type { Platform } from '../../platform/platform';

/** The device that playback is routed to. */
export class OutputMonitor {
  device: AudioDevice | null = null;
  private readonly audio: AudioSystem;

  constructor(platform: Platform) {
    this.audio = platform.audio;
    makeAutoObservable<this, 'audio'>(this, { audio: false, device: observableRef });
    platform.audio.subscribeToEvents(() => void this.refresh());
    platform.device.subscribeToAppState((state) => {
      if (state === 'foreground') void this.refresh();
    });
    void this.refresh();
  }

  get isBluetooth(): boolean {
    return this.device?.kind === 'bluetooth';
  }

  isRoutedTo(other: AudioDevice | null): boolean {
    return this.device && other ? isSameDevice(this.device, other) : this.device === other;
  }

  /** Never rejects: after a failure `device` is null. */
  async refresh(): Promise<void> {
    const device = await this.audio.getOutput().catch(() => null);
    runInAction(() => {
      this.device = device;
    });
  }
}
