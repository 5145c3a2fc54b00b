import { expect } from './app';

export const FIRST_REFERENCE_RGB = [0xff, 0xb3, 0x47];

/** Freezes the Analyzer's curve and saves it as `name`. */
export async function freezeReference(page, name) {
  await page.getByTestId('freeze').click();
  await page.getByTestId('reference-name').fill(name);
  await page.getByTestId('reference-save').click();
  await expect(page.getByTestId('reference-name')).toBeHidden();
}

/** Writes `textsByKey` into the app's document store and reloads the page. */
export async function storeDocuments(page, textsByKey) {
  await page.evaluate(async (entries) => {
    const request = indexedDB.open('real-time-audio-spectrum');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('documents', 'readwrite');
    for (const [key, text] of entries) transaction.objectStore('documents').put(text, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, Object.entries(textsByKey));
  await page.reload();
}
