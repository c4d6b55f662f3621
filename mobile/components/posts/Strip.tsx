import type { ReactElement, ReactNode } from 'react';
import { MoreButton } from '@/components/ui/MoreButton';
import { Sideways } from '@/components/ui/Sideways';
import type { Pages } from '@/lib/api/hooks';

interface Props {
  query: Pages<unknown, unknown>['query'];
  children: ReactNode;
}

/** A paged list that scrolls sideways, from edge to edge of the screen. */
export function Strip({ query, children }: Props): ReactElement {
  return (
    <Sideways>
      {children}
      <MoreButton label="More" query={query} />
    </Sideways>
  );
}
