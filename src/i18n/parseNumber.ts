/** Parses a typed number with a comma or a dot, and a hyphen or a true minus. Null if invalid. */
export function parseTypedNumber(text: string): number | null {
  const normalized = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
