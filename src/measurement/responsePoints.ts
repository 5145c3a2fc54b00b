/** One row of a frequency response, such as a microphone's calibration curve or a target. */
export interface ResponsePoint {
  hz: number;
  db: number;
}

/**
 * Level at `frequencyHz`, linear in dB over log frequency. Outside the range of `points`, which
 * ascend in `hz`, the nearest value applies. An empty response is flat at 0 dB.
 */
export function interpolateDb(points: readonly ResponsePoint[], frequencyHz: number): number {
  if (points.length === 0) return 0;
  let lowerIndex = 0;
  let upperIndex = points.length - 1;
  if (frequencyHz <= points[lowerIndex].hz) return points[lowerIndex].db;
  if (frequencyHz >= points[upperIndex].hz) return points[upperIndex].db;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = (lowerIndex + upperIndex) >> 1;
    if (points[middleIndex].hz <= frequencyHz) lowerIndex = middleIndex;
    else upperIndex = middleIndex;
  }
  const lower = points[lowerIndex];
  const upper = points[upperIndex];
  const fraction = Math.log(frequencyHz / lower.hz) / Math.log(upper.hz / lower.hz);
  return lower.db + fraction * (upper.db - lower.db);
}
