import { reaction } from 'mobx';

import type { Platform } from '../platform/platform';
import { FileExporter } from '../storage/fileExport';
import { SETTINGS_FORMAT, SETTINGS_KEY } from '../storage/settingsFormat';
import { openSingleDocument } from '../storage/singleDocument';
import { AnalysisStore } from './analysisStore';
import { CalibrationStore } from './calibrationStore';
import { CaptureStore } from './captureStore';
import { ExportStore } from './exportStore';
import { GeneratorStore } from './generatorStore';
import { InputStore } from './inputStore';
import { LevelMonitorStore } from './levelMonitorStore';
import { MicrophoneStore } from './microphoneStore';
import { NoticeStore } from './noticeStore';
import { PlotStore } from './plotStore';
import { ReferenceStore } from './referenceStore';
import { ResonanceStore } from './resonanceStore';
import { SettingsStore } from './settingsStore';
import { SpectrogramStore } from './spectrogramStore';
import { TuneStore } from './tuneStore';

export interface Stores {
  platform: Platform;
  notices: NoticeStore;
  settings: SettingsStore;
  inputs: InputStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  calibrations: CalibrationStore;
  references: ReferenceStore;
  generator: GeneratorStore;
  plot: PlotStore;
  spectrogram: SpectrogramStore;
  exporting: ExportStore;
  capture: CaptureStore;
  tune: TuneStore;
  resonances: ResonanceStore;
  levelMonitor: LevelMonitorStore;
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
  const exporter = new FileExporter(platform.files);
  const core = { platform, notices, settings, inputs, microphone, analysis, exporter };

  const calibrations = new CalibrationStore(core);
  const references = new ReferenceStore(core);
  const generator = new GeneratorStore(core);
  // The automatic screen lock would send the app to the background, which stops both.
  reaction(
    () => microphone.status === 'running' || generator.isActive,
    (isBusy) => platform.device.setKeepAwake(isBusy),
  );
  const tune = new TuneStore({ ...core, calibrations, references, generator });
  const plot = new PlotStore({
    ...core,
    generator,
    getOverlays: () => [...references.overlays, ...tune.overlays],
  });
  const spectrogram = new SpectrogramStore(core);
  const views = { analyzer: plot, spectrogram };
  const exporting = new ExportStore({ ...core, views });
  const features = {
    ...core,
    calibrations,
    references,
    generator,
    tune,
    plot,
    spectrogram,
    views,
    exporting,
  };
  return {
    ...features,
    capture: new CaptureStore(features),
    resonances: new ResonanceStore(features),
    levelMonitor: new LevelMonitorStore(features),
  };
}
