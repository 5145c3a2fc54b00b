export function SpectrogramScreen(): null {
  return null;
}
