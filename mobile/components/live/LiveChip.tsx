export function LiveChip(): null {
  return null;
}
