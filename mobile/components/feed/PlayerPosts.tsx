export function PlayerPosts(_props: { userId: string }): null {
  return null;
}
