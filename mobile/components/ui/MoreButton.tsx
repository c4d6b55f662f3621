import type { ReactElement } from 'react';
import type { Pages } from '@/lib/api/hooks';
import { Button } from './Button';

interface Props {
  label: string;
  /** Names the list for a screen reader, where the label does not. */
  hint?: string;
  query: Pages<unknown, unknown>['query'];
}

/** Loads the next page of a list that does not load by scrolling. */
export function MoreButton({ label, hint, query }: Props): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      accessibilityHint={hint}
      kind="link"
      small
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
