const MAX_SUBJECT_LENGTH = 50;

function formatLocalTimestamp(date: Date): string {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return localTime.toISOString().slice(0, 19).replace('T', '_').replace(/:/g, '-');
}

/** Keeps letters and digits of any script, and drops every ASCII sign, space and control character. */
function sanitizeSubject(subject: string): string {
  // U+2000…U+206F holds spaces and the direction overrides that can disguise an extension.
  const words = subject
    .normalize('NFC')
    .split(/[^A-Za-z0-9\u00c0-\u1fff\u2070-\ud7a3]+/)
    .filter(Boolean);
  return words.join('-').slice(0, MAX_SUBJECT_LENGTH);
}

/** "Before-EQ_2027-01-08_14-02-33.csv". `subject` may be any text that a user typed. */
export function createFileName(subject: string, date: Date, extension: string): string {
  const parts = [sanitizeSubject(subject), formatLocalTimestamp(date)];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
