export function useRequestCount(): number {
  return 0;
}
