/** The lowest level that is reported, so that silence stays finite. */
export const FLOOR_DB = -200;
const FLOOR_POWER = 10 ** (FLOOR_DB / 10);

/** Added to a decaying power, which otherwise reaches the denormal numbers and slows down. */
export const DENORMAL_GUARD = 1e-28;

export function convertPowerToDb(power: number): number {
  return power > FLOOR_POWER ? 10 * Math.log10(power) : FLOOR_DB;
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
