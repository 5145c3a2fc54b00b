import { HISTORY_SECONDS } from '../../measurement/levelMonitor/levelHistory';
import type { LevelConditions } from '../../measurement/levelMonitor/levelRow';
import type { DocumentProblem } from '../../storage/document';
import { waitMilliseconds } from '../timeSlices';
import { ActiveLog } from './activeLog';
import type { LogStorage } from './logStorage';

/** Continues the stored log `id`. Reads only the chunks that reach into the history. */
export async function restoreLog(
  storage: LogStorage,
  id: string,
  conditions: LevelConditions,
): Promise<{ log: ActiveLog; problems: DocumentProblem[] }> {
  const index = await storage.getLogIndex(id);
  const newest = await storage.readNewestChunks(index, () => true);
  const lastRow = newest.chunks.at(-1)?.rows.at(-1);
  const log = new ActiveLog({ storage, index, lastRow, conditions });
  const { chunks, problems } = await storage.readNewestChunks(index, ([oldestChunk]) => {
    const [firstSecond] = oldestChunk.rows[0];
    return firstSecond <= log.endSecond - HISTORY_SECONDS;
  });
  for (const chunk of chunks) {
    log.restoreChunk(chunk);
    await waitMilliseconds(0);
  }
  return { log, problems };
}
