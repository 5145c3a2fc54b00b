import type { Disk, DiskFile } from '../../src/platform/phone/disk';

function getPath({ directory, name }: DiskFile): string {
  return `${directory}/${name}`;
}

/** A phone's disk whose modifying steps can fail. A failing write leaves half of its bytes. */
export class MemoryDisk implements Disk {
  readonly contentsByPath: Map<string, Buffer>;
  freeBytes = 10e9;
  stepCount = 0;
  listingCount = 0;
  private isFailingStep = (_stepIndex: number) => false;

  constructor(contents: Iterable<[string, Buffer]> = []) {
    this.contentsByPath = new Map(contents);
  }

  get paths(): string[] {
    return [...this.contentsByPath.keys()].sort();
  }

  /** Fails one step, counted from now. */
  failStep(failingIndex: number): void {
    this.stepCount = 0;
    this.isFailingStep = (stepIndex) => stepIndex === failingIndex;
  }

  /** Fails a step and all later ones, cleanup included, as when the app is killed. */
  failStepsFrom(firstIndex: number): void {
    this.stepCount = 0;
    this.isFailingStep = (stepIndex) => stepIndex >= firstIndex;
  }

  /** The same files on a working disk, as the next launch finds them. */
  createCopy(): MemoryDisk {
    return new MemoryDisk(this.contentsByPath);
  }

  listNames(directory: string) {
    this.listingCount++;
    const paths = this.paths.filter((path) => path.startsWith(`${directory}/`));
    return paths.map((path) => path.slice(directory.length + 1));
  }

  async readText(file: DiskFile) {
    // Native code reads on another thread, after the call has returned.
    await Promise.resolve();
    return this.getContents(getPath(file)).toString();
  }

  writeText(file: DiskFile, text: string) {
    this.openForWriting(file).writeBytes(Buffer.from(text));
  }

  openForWriting(file: DiskFile) {
    const path = getPath(file);
    this.runStep();
    this.contentsByPath.set(path, Buffer.alloc(0));
    return {
      writeBytes: (bytes: Uint8Array) => {
        const previous = this.getContents(path);
        this.contentsByPath.set(path, Buffer.concat([previous, bytes.slice(0, bytes.length / 2)]));
        this.runStep();
        this.contentsByPath.set(path, Buffer.concat([previous, bytes]));
      },
      close: () => this.runStep(),
    };
  }

  renameFile(file: DiskFile, newName: string) {
    const newPath = getPath({ ...file, name: newName });
    this.runStep();
    if (this.contentsByPath.has(newPath)) throw new Error(`${newPath} already exists`);
    this.contentsByPath.set(newPath, this.getContents(getPath(file)));
    this.contentsByPath.delete(getPath(file));
  }

  deleteFile(file: DiskFile) {
    this.runStep();
    this.contentsByPath.delete(getPath(file));
  }

  getUri(file: DiskFile) {
    return `file:///${getPath(file)}`;
  }

  getFreeBytes() {
    return this.freeBytes;
  }

  private getContents(path: string): Buffer {
    const contents = this.contentsByPath.get(path);
    if (!contents) throw new Error(`${path} does not exist`);
    return contents;
  }

  private runStep(): void {
    const stepIndex = this.stepCount++;
    if (this.isFailingStep(stepIndex)) throw new Error(`disk step ${stepIndex} failed`);
  }
}
