import { getFriendRequests } from '@pickup/core/api/friends';
import { usePages } from '../api/hooks';

export function useRequestCount(): number {
  return usePages(getFriendRequests, { query: { direction: 'received' } }).first?.total ?? 0;
}
