import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface Props {
  children: ReactNode;
  meanwhile?: ReactNode;
}

/** Builds its children after what is around them has been drawn, in slices that a tap can interrupt. */
export function Deferred({ children, meanwhile }: Props): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue ? children : meanwhile;
}
