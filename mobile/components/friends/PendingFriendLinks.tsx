export function PendingFriendLinks(): null {
  return null;
}
