// The app's files in the origin private file system, which streams to disk.
import type { FileDirectory, FileWriter, LocalFile } from '../files';
import { rethrowStorageError } from './storageErrors';

async function openDirectory(directory: FileDirectory): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directory, { create: true });
}

export async function listFiles(directory: FileDirectory): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for await (const name of (await openDirectory(directory)).keys()) files.push({ directory, name });
  return files;
}

export async function readFile({ directory, name }: LocalFile): Promise<File> {
  const handle = await (await openDirectory(directory)).getFileHandle(name);
  return handle.getFile();
}

export async function deleteFile({ directory, name }: LocalFile): Promise<void> {
  try {
    await (await openDirectory(directory)).removeEntry(name);
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
  }
}

export async function openWritable({
  directory,
  name,
}: LocalFile): Promise<FileSystemWritableFileStream> {
  try {
    const handle = await (await openDirectory(directory)).getFileHandle(name, { create: true });
    return await handle.createWritable();
  } catch (error) {
    rethrowStorageError(error);
  }
}

export async function createWriter(file: LocalFile): Promise<FileWriter> {
  const stream = await openWritable(file);
  return {
    appendBytes: (bytes) =>
      stream.write(bytes as Uint8Array<ArrayBuffer>).catch(rethrowStorageError),
    close: () => stream.close().catch(rethrowStorageError),
    async abort() {
      await stream.abort();
      await deleteFile(file);
    },
  };
}
