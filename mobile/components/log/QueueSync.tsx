export function QueueSync(): null {
  return null;
}
