export function UsageCounter(): null {
  return null;
}
