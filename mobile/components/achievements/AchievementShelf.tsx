export function AchievementShelf(_props: { userId: string }): null {
  return null;
}
