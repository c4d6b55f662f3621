export function WatchBridge(): null {
  return null;
}
