export function Crowns(_props: { userId: string }): null {
  return null;
}
