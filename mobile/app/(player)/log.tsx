import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { EditQueued, EditStored } from '@/components/log/ChangeGame';
import { NewGames } from '@/components/log/NewGames';
import { Submitted } from '@/components/log/Submitted';
import type { LogLink } from '@/lib/log/use-prefill';

export default function LogScreen(): ReactElement {
  const { editId, queuedId, ...asked } = useLocalSearchParams<
    LogLink & { editId?: string; queuedId?: string }
  >();
  const [link, setLink] = useState<LogLink>(asked);
  const [submitted, setSubmitted] = useState<string[]>();
  if (editId) return <EditStored id={editId} />;
  if (queuedId) return <EditQueued id={queuedId} />;
  if (!submitted) return <NewGames link={link} onQueued={setSubmitted} />;
  return (
    <Submitted
      ids={submitted}
      onMore={() => {
        // A run has more games to come. Any other link has been answered.
        setLink({ runId: link.runId });
        setSubmitted(undefined);
      }}
    />
  );
}
