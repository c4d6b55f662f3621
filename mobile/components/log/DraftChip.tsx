export function DraftChip(): null {
  return null;
}
