export function PendingSync(): null {
  return null;
}
