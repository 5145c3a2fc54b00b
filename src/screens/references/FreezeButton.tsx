export function FreezeButton(): null {
  return null;
}
