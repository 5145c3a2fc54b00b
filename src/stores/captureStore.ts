import { EventEmitter } from 'eventemitter3';
import { makeAutoObservable } from 'mobx';

import { getErrorCode } from '../platform/platformError';
import { PICTURE_SIZES, type PictureOrientation } from '../render/exportPicture/drawExportPicture';
import type { Drawing } from '../render/painter';
import { getCaptureFile, type Capture } from '../storage/captureFormat';
import { writeFile } from '../storage/fileExport';
import { CaptureLibrary } from './capture/captureLibrary';
import { MAX_CLIP_BYTES } from './capture/clipLimits';
import { ClipRecorder, type RecorderDependencies } from './capture/clipRecorder';
import type { EndReason } from './capture/clipRecording';
import type { ExportStore } from './exportStore';
import type { GeneratorStore } from './generatorStore';
import type { LiveViewName } from './liveView';
import type { NoticeStore } from './noticeStore';
import { runInSlices } from './timeSlices';

/** A photo's limit is 1080p without compression. */
const MAX_FILE_BYTES = { photo: 4 * 1920 * 1080, video: MAX_CLIP_BYTES };

interface Dependencies extends RecorderDependencies {
  notices: NoticeStore;
  generator: GeneratorStore;
  exporting: ExportStore;
}

interface CaptureResult {
  /** Both are null for a photo. */
  durationSeconds: number | null;
  endReason: EndReason | null;
}

/** Takes one photo or video at a time. Its promises never reject: failures become notices. */
export class CaptureStore {
  /** What is being taken, from the tap until its file is listed. */
  activeKind: Capture['kind'] | null = null;
  readonly library: CaptureLibrary;
  readonly events = new EventEmitter<{ reviewRequested: [] }>();
  private readonly dependencies: Dependencies;
  private readonly recorder: ClipRecorder;
  private readonly endReasonById = new Map<string, EndReason | null>();
  private recordedView: LiveViewName = 'analyzer';
  private reviewedId: string | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.library = new CaptureLibrary(dependencies);
    this.recorder = new ClipRecorder(dependencies);
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, events: false });
  }

  /** The whole seconds of the running recording. Null without one. */
  get recordedSeconds(): number | null {
    return this.recorder.recording?.elapsedSeconds ?? null;
  }

  /** What Capture review shows. */
  get reviewedCapture(): Capture | null {
    const { items } = this.library;
    return items.find(({ id }) => id === this.reviewedId) ?? items[0] ?? null;
  }

  get wasReviewedClipInterrupted(): boolean {
    const capture = this.reviewedCapture;
    return capture !== null && this.endReasonById.get(capture.id) === 'interrupted';
  }

  selectCapture({ id }: Capture): void {
    this.reviewedId = id;
  }

  /** A recording follows the user between the live views. */
  setRecordedView(view: LiveViewName): void {
    this.recordedView = view;
  }

  async takePhoto(view: LiveViewName, orientation: PictureOrientation): Promise<void> {
    const { platform, notices, exporting } = this.dependencies;
    const problem = exporting.pictureProblems[view];
    if (problem) return notices.showFailure(({ t }) => t(`exporting.problem.${problem}`));
    await this.runCapture('photo', view, async (capture) => {
      const bytes = await runInSlices(exporting.renderPicture(view, orientation));
      if (!bytes) return null;
      await writeFile(platform.files, getCaptureFile(capture), bytes);
      return { durationSeconds: null, endReason: null };
    });
  }

  /** Starts analysis if needed. Resolves when the recording has ended and has been saved. */
  recordVideo(view: LiveViewName, orientation: PictureOrientation): Promise<void> {
    const drawing: Drawing = (painter, bounds) =>
      this.dependencies.exporting.createPictureDrawing(this.recordedView)(painter, bounds);
    this.recordedView = view;
    return this.runCapture('video', view, (capture) =>
      this.recorder.recordClip(getCaptureFile(capture), drawing, PICTURE_SIZES[orientation]),
    );
  }

  stopRecording(): void {
    this.recorder.recording?.endRecording('stopped');
  }

  /** Await it before creating a video player, which takes over the audio session on iOS. */
  async releaseAudio(): Promise<void> {
    const { microphone, generator } = this.dependencies;
    // Stopping a paused microphone or a suspended generator would disable Resume.
    await Promise.allSettled([
      microphone.status !== 'paused' && microphone.stop(),
      generator.isActive && generator.stop(),
    ]);
  }

  private async runCapture(
    kind: Capture['kind'],
    view: LiveViewName,
    writeCapture: (capture: Capture) => Promise<CaptureResult | null>,
  ): Promise<void> {
    const { notices, settings } = this.dependencies;
    const { library } = this;
    if (this.activeKind) return;
    this.setActiveKind(kind);
    try {
      await library.whenReady;
      if (!(await this.checkFreeSpace(kind))) return;
      const subjectKey = view === 'analyzer' ? 'exporting.spectrum' : 'common.spectrogram';
      const draft = library.createCapture(kind, settings.locale.t(subjectKey));
      const result = await writeCapture(draft);
      if (!result) return;
      const capture = { ...draft, durationSeconds: result.durationSeconds };
      if (await library.addCapture(capture)) this.presentCapture(capture, result.endReason);
    } catch (error) {
      console.warn(`Capture failed for kind=${kind}`, error);
      if (getErrorCode(error) === 'storageFull') notices.showWriteFailure(error);
      else notices.showFailure(({ t }) => t(`capture.${kind}.failed`));
    } finally {
      this.setActiveKind(null);
    }
  }

  private async checkFreeSpace(kind: Capture['kind']): Promise<boolean> {
    const { platform, notices } = this.dependencies;
    const copyCount = platform.photoLibrary ? 2 : 1;
    const requiredBytes = copyCount * MAX_FILE_BYTES[kind];
    if ((await platform.files.getFreeBytes()) >= requiredBytes) return true;
    const megabytes = Math.ceil(requiredBytes / 1e6);
    notices.showFailure(({ t }) => t('capture.notices.noSpace', { megabytes }));
    return false;
  }

  /** Reviewing a clip stops the audio, so one that ended by itself leaves a measurement running. */
  private presentCapture(capture: Capture, endReason: EndReason | null): void {
    const { microphone, notices } = this.dependencies;
    this.endReasonById.set(capture.id, endReason);
    this.selectCapture(capture);
    void this.library.saveToPhotos(capture);
    if (endReason === null || endReason === 'stopped' || !microphone.isActive) {
      this.events.emit('reviewRequested');
    } else {
      const cause = endReason === 'timeLimit' ? 'timeLimit' : 'endedEarly';
      notices.showFailure(({ t }) => t(`capture.notices.${cause}`));
    }
  }

  private setActiveKind(kind: Capture['kind'] | null): void {
    this.activeKind = kind;
  }
}
