import { getRun } from '@pickup/core/api/runs';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useRead } from '@/lib/api/hooks';

/** Says what becomes of games that are played on after their run has closed. */
export function RunOver({ runId }: { runId: string }): ReactElement | null {
  const closedAt = useRead(getRun, { params: { id: runId } }).data?.closedAt;
  return closedAt ? (
    <Notice>
      The run is over. Later games are still kept, with anyone who is not your friend as a guest.
    </Notice>
  ) : null;
}
