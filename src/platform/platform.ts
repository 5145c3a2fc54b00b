import type { AudioSystem } from './audio';
import type { ClipEncoder, PhotoLibrary } from './media';
import type { DocumentStore, FileSystem } from './files';
import type { Graphics } from './graphics';
import type { Unsubscribe } from './subscription';

export type AppState = 'foreground' | 'background';

export interface Device {
  /** BCP 47 tags in order of the user's preference. */
  getLanguageTags(): string[];
  /** Reports leaving and returning to the app. A permission prompt is not `background`. */
  subscribeToAppState(listener: (state: AppState) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  /** Tells a browser's screen reader which language the page is in. */
  setInterfaceLanguage?(language: string): void;
  vibrate(): void;
  createUuid(): string;
  /** Opens the app's page in the system settings. Null in a browser, which has no such link. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface Printer {
  /** Phone: renders `html` to a PDF and opens the share sheet. Browser: opens the print dialog. */
  printHtml(html: string, fileName: string): Promise<void>;
}

/**
 * Everything that differs between the phone and the browser. Adapters move bytes and report facts;
 * the rules live in the stores. Expected failures reject with a `PlatformError`.
 */
export interface Platform {
  audio: AudioSystem;
  documents: DocumentStore;
  files: FileSystem;
  clipEncoder: ClipEncoder;
  /** Null in a browser, where captures are downloaded. */
  photoLibrary: PhotoLibrary | null;
  printer: Printer;
  graphics: Graphics;
  device: Device;
}
