/** The cells of a CSV file without quoted cells. Shares no code with the app's writer. */
export function splitCsv(bytes) {
  return Buffer.from(bytes)
    .toString()
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
}
