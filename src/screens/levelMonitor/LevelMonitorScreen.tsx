export function LevelMonitorScreen(): null {
  return null;
}
