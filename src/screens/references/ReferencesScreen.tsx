export function ReferencesScreen(): null {
  return null;
}
