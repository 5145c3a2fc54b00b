import type { Platform } from '../platform/platform';
import { SETTINGS_FORMAT, SETTINGS_KEY } from '../storage/settingsFormat';
import { openSingleDocument } from '../storage/singleDocument';
import { AnalysisStore } from './analysisStore';
import { InputStore } from './inputStore';
import { MicrophoneStore } from './microphoneStore';
import { NoticeStore } from './noticeStore';
import { PlotStore } from './plotStore';
import { SettingsStore } from './settingsStore';

export interface Stores {
  platform: Platform;
  notices: NoticeStore;
  settings: SettingsStore;
  inputs: InputStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  plot: PlotStore;
}

/** Waits only for the settings. Other stored data loads behind the first screen. */
export async function createStores(platform: Platform): Promise<Stores> {
  const settingsDocument = await openSingleDocument(
    platform.documents,
    SETTINGS_KEY,
    SETTINGS_FORMAT,
  );
  const notices = new NoticeStore();
  const settings = new SettingsStore({ platform, notices, settingsDocument });
  const inputs = new InputStore({ platform, settings });
  const microphone = new MicrophoneStore({ platform, settings, inputs });
  const analysis = new AnalysisStore({ settings, microphone });
  const core = { platform, notices, settings, inputs, microphone, analysis };
  const plot = new PlotStore({ ...core, getOverlays: () => [] });
  return { ...core, plot };
}
