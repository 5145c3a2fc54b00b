import { makeAutoObservable, observableRef } from 'mobx';

import type { SlicedTask } from '../../dsp/slicedTask';
import { assertFileSize } from '../../formats/curveFile';
import { FileFormatError, type FileProblem } from '../../formats/fileProblem';
import type { FileSystem } from '../../platform/files';
import { runInSlices } from '../timeSlices';

interface ImportedFile<Contents> {
  /** The file's name without its extension. */
  name: string;
  contents: Contents;
}

/** Picks a curve file and parses it in slices. It saves nothing. */
export class CurveImporter {
  /** 0 to 1 while a file is being read, otherwise null. */
  progress: number | null = null;
  /** Why the latest file was refused. */
  problem: FileProblem | null = null;
  private readonly files: FileSystem;

  constructor(files: FileSystem) {
    this.files = files;
    makeAutoObservable<this, 'files'>(this, { files: false, problem: observableRef });
  }

  get isReading(): boolean {
    return this.progress !== null;
  }

  /** Never rejects. Null when the user cancels the picker or the file has a `problem`. */
  async importFile<Contents>(
    parseBytes: (bytes: Uint8Array) => SlicedTask<Contents>,
  ): Promise<ImportedFile<Contents> | null> {
    this.clearProblem();
    try {
      const file = await this.files.pickFile();
      if (!file) return null;
      assertFileSize(file.sizeBytes);
      this.setProgress(0);
      const contents = await runInSlices(parseBytes(await file.readBytes()), {
        onProgress: (fraction) => this.setProgress(fraction),
      });
      return contents === null ? null : { name: file.name.replace(/(.)\.\w+$/, '$1'), contents };
    } catch (error) {
      this.reportError(error);
      return null;
    } finally {
      this.setProgress(null);
    }
  }

  clearProblem(): void {
    this.problem = null;
  }

  private setProgress(progress: number | null): void {
    this.progress = progress;
  }

  private reportError(error: unknown): void {
    if (error instanceof FileFormatError) {
      this.problem = error.problem;
    } else {
      this.problem = { cause: 'readFailed' };
      console.warn('Reading the picked file failed', error);
    }
  }
}
