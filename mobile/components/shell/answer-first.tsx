import type { ReactElement } from 'react';
import { Deferred } from '@/components/ui/Deferred';
import { Coverable } from './Coverable';

// No tap leads to these at launch, so there is nothing to answer first.
const FIRST_SCREENS = ['(tabs)', 'index'];

/** A navigator's `screenLayout`: the tap is answered in one frame, and the new screen built after it. */
export function answerFirst({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return (
    <Coverable>
      {FIRST_SCREENS.includes(route.name) ? children : <Deferred>{children}</Deferred>}
    </Coverable>
  );
}
