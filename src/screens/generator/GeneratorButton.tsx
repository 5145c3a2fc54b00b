export function GeneratorButton(): null {
  return null;
}
