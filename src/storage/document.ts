import * as v from 'valibot';

import type { DocumentStore } from '../platform/files';

/** A stored document is the JSON text of `{ version, data }`. */
export interface DocumentFormat<Data> {
  version: number;
  schema: v.GenericSchema<unknown, Data>;
}

export type DocumentProblem = 'damaged' | 'newerVersion';

export type ReadResult<Data> =
  { status: 'loaded'; data: Data } | { status: 'missing' } | { status: DocumentProblem };

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer()), data: v.optional(v.unknown()) }),
);

/** Never rejects and never modifies the document. One that cannot be read counts as damaged. */
export async function readDocument<Data>(
  documents: DocumentStore,
  key: string,
  format: DocumentFormat<Data>,
): Promise<ReadResult<Data>> {
  let text: string | null;
  try {
    text = await documents.readText(key);
  } catch {
    return { status: 'damaged' };
  }
  if (text === null) return { status: 'missing' };
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return { status: 'damaged' };
  if (envelope.output.version > format.version) return { status: 'newerVersion' };
  const data = v.safeParse(format.schema, envelope.output.data, { abortEarly: true });
  return data.success ? { status: 'loaded', data: data.output } : { status: 'damaged' };
}

/** Validates `data` first, so that nothing is stored that a later read would reject. */
export async function writeDocument<Data>(
  documents: DocumentStore,
  key: string,
  format: DocumentFormat<Data>,
  data: Data,
): Promise<void> {
  const envelope = { version: format.version, data: v.parse(format.schema, data) };
  await documents.writeText(key, JSON.stringify(envelope));
}
