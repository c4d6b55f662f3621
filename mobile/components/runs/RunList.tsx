import type { RunSummary } from '@pickup/core/api/runs';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { Pages } from '@/lib/api/hooks';
import { RunRow } from './RunRow';

/** A short list inside a screen that scrolls, which grows on request. */
export function RunList({
  runs: { items, query },
  atCourt,
}: {
  runs: Pages<RunSummary>;
  atCourt?: boolean;
}): ReactElement {
  return (
    <>
      {items.map((run) => (
        <RunRow key={run.id} run={run} atCourt={atCourt} />
      ))}
      {query.hasNextPage && (
        <Button
          label="More runs"
          kind="link"
          small
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
