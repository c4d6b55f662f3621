import { type ReactElement, type ReactNode, useDeferredValue } from 'react';

// No tap leads to these at launch, so there is nothing to answer first.
const FIRST_SCREENS = ['(tabs)', 'index'];

function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** A navigator's `screenLayout`: the tap is answered in one frame, and the new screen built after it. */
export function answerFirst({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return FIRST_SCREENS.includes(route.name) ? children : <Deferred>{children}</Deferred>;
}
