import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const REFERENCE_FIXTURE = JSON.parse(
  readFileSync('test/fixtures/stored/reference-v1.json', 'utf8'),
);

/** Document texts by key: one copy of the fixture per element of `changesList`, in that order. */
export function createReferenceDocuments(changesList) {
  return Object.fromEntries(
    changesList.map((changes, index) => {
      const id = randomUUID();
      const createdAt = new Date(Date.UTC(2027, 0, 7, 14, index)).toISOString();
      const data = { ...REFERENCE_FIXTURE.data, id, createdAt, fadedBands: undefined, ...changes };
      return [`reference-${id}`, JSON.stringify({ version: 1, data })];
    }),
  );
}

/** `referenceCount` documents named "Seat 1", "Seat 2" and so on. */
export function createNumberedReferenceDocuments(referenceCount) {
  return createReferenceDocuments(
    Array.from({ length: referenceCount }, (_, index) => ({ name: `Seat ${index + 1}` })),
  );
}

export function freezeAndSave({ references }, name = 'Before') {
  return references.saveReference(references.freezeMeasurement().value, name);
}
