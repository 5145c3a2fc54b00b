import type { DocumentStore } from '../../platform/files';
import {
  readDocument,
  writeDocument,
  type DocumentProblem,
  type ReadResult,
} from '../../storage/document';
import {
  getChunkKey,
  groupChunkKeys,
  LOG_CHUNK_FORMAT,
  type LogChunk,
} from '../../storage/levelLogFormat';
import { waitMilliseconds } from '../timeSlices';
import type { WriteBuffer } from './writeBuffer';

export interface LogIndex {
  id: string;
  /** Ascending. */
  chunkNumbers: number[];
}

interface LogContents {
  /** Oldest first. */
  chunks: LogChunk[];
  /** One entry per chunk that could not be read. */
  problems: DocumentProblem[];
}

/** The chunks of all logs. Reads include the chunks that still wait to be written. */
export class LogStorage {
  private readonly documents: DocumentStore;
  private readonly writeBuffer: WriteBuffer;
  private readonly unsavedChunks = new Map<string, LogChunk>();

  constructor(documents: DocumentStore, writeBuffer: WriteBuffer) {
    this.documents = documents;
    this.writeBuffer = writeBuffer;
  }

  saveChunk(logId: string, chunkNumber: number, chunk: LogChunk): void {
    const key = getChunkKey(logId, chunkNumber);
    this.unsavedChunks.set(key, chunk);
    this.writeBuffer.scheduleWrite(key, async () => {
      await writeDocument(this.documents, key, LOG_CHUNK_FORMAT, chunk);
      if (this.unsavedChunks.get(key) === chunk) this.unsavedChunks.delete(key);
    });
  }

  /** Reads no chunk. */
  async listLogs(): Promise<LogIndex[]> {
    const keys = new Set([...this.unsavedChunks.keys(), ...(await this.documents.listKeys())]);
    return [...groupChunkKeys(keys)].map(([id, chunkNumbers]) => ({ id, chunkNumbers }));
  }

  async getLogIndex(id: string): Promise<LogIndex> {
    return (await this.listLogs()).find((log) => log.id === id) ?? { id, chunkNumbers: [] };
  }

  /** Reads from the newest chunk backward, until `shouldStop` accepts the chunks read so far. */
  async readNewestChunks(
    log: LogIndex,
    shouldStop: (chunks: readonly LogChunk[]) => boolean,
  ): Promise<LogContents> {
    const chunks: LogChunk[] = [];
    const problems: DocumentProblem[] = [];
    for (const chunkNumber of [...log.chunkNumbers].reverse()) {
      await waitMilliseconds(0);
      const result = await this.readChunk(getChunkKey(log.id, chunkNumber));
      if (result.status === 'loaded') {
        chunks.unshift(result.data);
        if (shouldStop(chunks)) break;
      } else if (result.status !== 'missing') {
        problems.push(result.status);
      }
    }
    return { chunks, problems };
  }

  /** Newest chunk first, so that an interrupted deletion leaves a shorter log that is listed. */
  async deleteLog(id: string): Promise<void> {
    const { chunkNumbers } = await this.getLogIndex(id);
    for (const chunkNumber of chunkNumbers.reverse()) {
      const key = getChunkKey(id, chunkNumber);
      await this.writeBuffer.cancelWrite(key);
      this.unsavedChunks.delete(key);
      await this.documents.deleteKey(key);
      await waitMilliseconds(0);
    }
  }

  private async readChunk(key: string): Promise<ReadResult<LogChunk>> {
    const data = this.unsavedChunks.get(key);
    return data ? { status: 'loaded', data } : readDocument(this.documents, key, LOG_CHUNK_FORMAT);
  }
}
