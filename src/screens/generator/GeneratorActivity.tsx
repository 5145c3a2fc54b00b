export function GeneratorActivity(): null {
  return null;
}
