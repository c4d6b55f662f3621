import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { Pages } from '@/lib/api/hooks';

interface Props {
  label: string;
  query: Pages<unknown, unknown>['query'];
}

/** Loads the next page of a list that does not load by scrolling. */
export function MoreButton({ label, query }: Props): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      kind="link"
      small
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
