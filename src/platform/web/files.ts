import type { FileSystem, FileUri, LocalFile, PickedFile } from '../files';
import { createWriter, deleteFile, listFiles, readFile } from './privateFiles';

/** A browser does not report when a download has finished reading its URL. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function openUri(file: LocalFile): Promise<FileUri> {
  const uri = URL.createObjectURL(await readFile(file));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

async function downloadFile(file: LocalFile): Promise<void> {
  const { uri, release } = await openUri(file);
  const link = document.createElement('a');
  link.href = uri;
  link.download = file.name;
  link.click();
  setTimeout(release, DOWNLOAD_URL_LIFETIME_MS);
}

async function getFreeBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const files: FileSystem = {
  shareMethod: 'download',
  shareFile: downloadFile,
  createWriter,
  listFiles,
  deleteFile,
  openUri,
  getFreeBytes,
  pickFile,
};
