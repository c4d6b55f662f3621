import type { ReactNode } from 'react';

export const STACK_OPTIONS = { headerShown: false };

/** A phone's navigator already keeps a covered screen as it was. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return children;
}
