import { computed, makeAutoObservable, observableShallow } from 'mobx';

import { createLocale, type Locale } from '../i18n/locale';
import type { EngineSettings } from '../measurement/settings';
import type { Platform } from '../platform/platform';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settingsFormat';
import type { SingleDocument } from '../storage/singleDocument';
import { THEMES, type Theme } from '../theme/theme';
import type { NoticeStore } from './noticeStore';

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
  settingsDocument: SingleDocument<Settings>;
}

export class SettingsStore {
  /** Observable per setting. Change it through `update`. */
  readonly values: Readonly<Settings>;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    const { initialData, problem } = dependencies.settingsDocument;
    this.dependencies = dependencies;
    this.values = initialData ?? DEFAULT_SETTINGS;
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      values: observableShallow,
      locale: computed({ keepAlive: true }),
    });
    if (problem) dependencies.notices.showFailure(({ t }) => t(`notices.settings.${problem}`));
  }

  get locale(): Locale {
    return createLocale(this.values.language, this.dependencies.platform.device.getLanguageTags());
  }

  get theme(): Theme {
    return THEMES[this.values.theme];
  }

  get engineSettings(): EngineSettings {
    const { mode, fftSize, window, weighting, averaging, peakHold, sixthGrid } = this.values;
    return { mode, fftSize, window, weighting, averaging, peakHold, sixthGrid };
  }

  /** Applies `changes` at once, then saves them. A failed save is reported to the user. */
  update(changes: Partial<Settings>): void {
    const { settingsDocument, notices } = this.dependencies;
    Object.assign(this.values, changes);
    settingsDocument.save({ ...this.values }).catch((error) => notices.showWriteFailure(error));
  }
}
