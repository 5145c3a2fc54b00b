export const SERVICE_WORKER_FILE = 'service-worker.js';

/** Caches the app, and asks the browser not to evict the user's data when space runs low. */
export async function enableOfflineUse(): Promise<void> {
  await navigator.serviceWorker.register(`/${SERVICE_WORKER_FILE}`);
  await navigator.storage.persist();
}
