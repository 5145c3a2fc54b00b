import { readFileSync } from 'node:fs';

import { storeDocuments } from './references';

/** The text of a document in test/fixtures/stored. */
export function readStoredFixture(name) {
  return readFileSync(`test/fixtures/stored/${name}-v1.json`, 'utf8');
}

/** Stores the reference "Driver seat" and `otherTextsByKey`, and reloads the page. */
export function storeReferenceFixture(page, otherTextsByKey = {}) {
  const text = readStoredFixture('reference');
  return storeDocuments(page, {
    [`reference-${JSON.parse(text).data.id}`]: text,
    ...otherTextsByKey,
  });
}
