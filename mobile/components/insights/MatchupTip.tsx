export function MatchupTip(_props: { userId: string }): null {
  return null;
}
