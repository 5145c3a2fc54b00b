import type { FileSystem, FileWriter, LocalFile } from '../files';
import type { Disk } from './disk';
import { runWrite } from './storageErrors';
import {
  commitTemporaryFile,
  deleteTemporaryFiles,
  getTemporaryFile,
  isTemporaryName,
  tryDeleteFile,
} from './temporaryFiles';

type LocalFiles = Omit<FileSystem, 'shareMethod' | 'shareFile' | 'pickFile'>;

function openWriter(disk: Disk, file: LocalFile): FileWriter {
  const temporaryFile = getTemporaryFile(file);
  const handle = disk.openForWriting(temporaryFile);
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    appendBytes: (bytes) => runWrite(disk, () => handle.writeBytes(bytes)),
    close: () =>
      runWrite(disk, () => {
        closeHandle();
        commitTemporaryFile(disk, file);
      }),
    async abort() {
      tryDeleteFile(disk, temporaryFile);
      closeHandle();
    },
  };
}

export function createLocalFiles(disk: Disk): LocalFiles {
  for (const directory of ['exports', 'captures'] as const) {
    deleteTemporaryFiles(disk, directory, disk.listNames(directory));
  }
  return {
    createWriter: (file) => runWrite(disk, () => openWriter(disk, file)),
    async listFiles(directory) {
      const names = disk.listNames(directory).filter((name) => !isTemporaryName(name));
      // iOS stores names decomposed (NFD), and callers compare them with the names they wrote.
      return names.map((name) => ({ directory, name: name.normalize('NFC') }));
    },
    deleteFile: async (file) => disk.deleteFile(file),
    // A file URI holds no resource.
    openUri: async (file) => ({ uri: disk.getUri(file), release: () => undefined }),
    getFreeBytes: async () => disk.getFreeBytes(),
  };
}
