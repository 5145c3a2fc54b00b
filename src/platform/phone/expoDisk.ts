import { Directory, File, Paths } from 'expo-file-system';

import type { Disk, DiskDirectory, DiskFile } from './disk';

function locateDirectory(name: DiskDirectory): Directory {
  return new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
}

/** Each operation takes a new object, because a rename changes the URI of the one it is called on. */
function locateFile(file: DiskFile): File {
  const directory = locateDirectory(file.directory);
  // The system may clear the cache at any time.
  if (!directory.exists) directory.create({ intermediates: true });
  return new File(directory, file.name);
}

/** Creates nothing, so the app also starts on a full disk. */
function listNames(directoryName: DiskDirectory): string[] {
  const directory = locateDirectory(directoryName);
  // `list` would construct a native object for each of thousands of files.
  return directory.exists ? (directory.info().files ?? []) : [];
}

export function createExpoDisk(): Disk {
  return {
    listNames,
    readText: (file) => locateFile(file).text(),
    writeText: (file, text) => locateFile(file).write(text),
    // A handle reports a full disk as an error. On iOS, `write` with `append` would crash instead.
    openForWriting(file) {
      const expoFile = locateFile(file);
      expoFile.create({ overwrite: true });
      return expoFile.open();
    },
    renameFile: (file, newName) => locateFile(file).rename(newName),
    deleteFile(file) {
      const expoFile = locateFile(file);
      if (expoFile.exists) expoFile.delete();
    },
    getUri: (file) => locateFile(file).uri,
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
