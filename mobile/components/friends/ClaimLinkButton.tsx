export function ClaimLinkButton(_props: { guestId: string; name: string }): null {
  return null;
}
