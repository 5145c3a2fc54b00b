export function ResonancesScreen(): null {
  return null;
}
