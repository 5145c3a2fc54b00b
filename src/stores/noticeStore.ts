import { makeAutoObservable, observableRef } from 'mobx';

import type { Locale } from '../i18n/locale';
import { getErrorCode } from '../platform/platformError';

const CONFIRMATION_TIMEOUT_MS = 4000;

/** Text that is translated when it is shown. */
export type LocalizedText = (locale: Locale) => string;

export interface Notice {
  /** A confirmation disappears by itself. A failure stays until the user dismisses it. */
  kind: 'confirmation' | 'failure';
  getText: LocalizedText;
}

/** Short messages that appear on top of any screen, newest first. */
export class NoticeStore {
  private notices: readonly Notice[] = [];

  constructor() {
    makeAutoObservable<this, 'notices'>(this, { notices: observableRef });
  }

  get current(): Notice | null {
    return this.notices[0] ?? null;
  }

  showConfirmation(getText: LocalizedText): void {
    const notice: Notice = { kind: 'confirmation', getText };
    this.notices = [notice, ...this.notices];
    setTimeout(() => this.dismissNotice(notice), CONFIRMATION_TIMEOUT_MS);
  }

  /** A repeated failure replaces the earlier one that has the same `getText`. */
  showFailure(getText: LocalizedText): void {
    const others = this.notices.filter((notice) => notice.getText !== getText);
    this.notices = [{ kind: 'failure', getText }, ...others];
  }

  /** Explains a rejected write of a document or a file. */
  showWriteFailure(error: unknown): void {
    this.showFailure(
      getErrorCode(error) === 'storageFull' ? getStorageFullText : getWriteFailedText,
    );
  }

  dismissNotice(notice: Notice): void {
    this.notices = this.notices.filter((other) => other !== notice);
  }
}

const getStorageFullText: LocalizedText = ({ t }) => t('notices.storageFull');
const getWriteFailedText: LocalizedText = ({ t }) => t('notices.writeFailed');
