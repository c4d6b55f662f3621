import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface Props {
  children: ReactNode;
  meanwhile?: ReactNode;
}

/** False at first, and true once what is there without it has been drawn. */
export function useIsDue(): boolean {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue;
}

/** Builds its children after what is around them has been drawn, in slices that a tap can interrupt. */
export function Deferred({ children, meanwhile }: Props): ReactNode {
  return useIsDue() ? children : meanwhile;
}
