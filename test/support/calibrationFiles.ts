export const FREQUENCIES_HZ = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000];
export const UMIK_1_HEADER = '"Sens Factor =-0.5dB, SERNO: 7000001"';

/** A calibration file whose curve is `levelDb` at every frequency. */
export function createCalibrationText({ header = '* test microphone', levelDb = 0 } = {}) {
  return [header, ...FREQUENCIES_HZ.map((hz) => `${hz}\t${levelDb}`)].join('\n');
}

/** Picks a file that holds `text`, and returns its unsaved draft. */
export function importDraft(stores, text) {
  stores.platform.files.setPickedFile('microphone.txt', Buffer.from(text));
  return stores.calibrations.importDraft();
}

/** Saves and activates a UMIK-1 file, whose sensitivity is 121 − (−0.5) = 121.5 dB. */
export async function activateUmikCalibration(stores, levelDb = 0) {
  const text = createCalibrationText({ header: UMIK_1_HEADER, levelDb });
  await stores.calibrations.saveDraft(await importDraft(stores, text));
}
