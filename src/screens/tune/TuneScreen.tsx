export function TuneScreen(): null {
  return null;
}
