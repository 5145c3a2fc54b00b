import type { DocumentStore } from '../platform/files';
import { readDocument, writeDocument, type DocumentFormat, type DocumentProblem } from './document';

export interface SingleDocument<Data> {
  /** The stored data, or null when there is none that can be read. */
  initialData: Data | null;
  /** Set when an unreadable document is the reason for `initialData` being null. */
  problem: DocumentProblem | null;
  save(data: Data): Promise<void>;
}

/**
 * Opens a document of which there is only one, such as the settings. An unreadable document is
 * never overwritten: its successor is stored under `${baseKey}-2`, and so on.
 */
export async function openSingleDocument<Data>(
  documents: DocumentStore,
  baseKey: string,
  format: DocumentFormat<Data>,
): Promise<SingleDocument<Data>> {
  const existingKeys = await documents.listKeys();
  let key = baseKey;
  let problem: DocumentProblem | null = null;
  const save = (data: Data): Promise<void> => writeDocument(documents, key, format, data);
  for (let suffix = 2; existingKeys.includes(key); suffix++) {
    const result = await readDocument(documents, key, format);
    if (result.status === 'loaded') return { initialData: result.data, problem: null, save };
    if (result.status === 'missing') break;
    problem = result.status;
    key = `${baseKey}-${suffix}`;
  }
  return { initialData: null, problem, save };
}
