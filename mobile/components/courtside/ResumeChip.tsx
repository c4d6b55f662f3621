export function ResumeChip(): null {
  return null;
}
