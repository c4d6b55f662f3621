import { type Contest, getContests } from '@pickup/core/api/posts';
import { type ReactElement, useState } from 'react';
import { ContestCard } from '@/components/posts/ContestCard';
import { NewContestButton } from '@/components/posts/NewContestButton';
import { Segmented } from '@/components/ui/Choice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'ended', label: 'Ended' },
] as const;

export default function ContestsScreen(): ReactElement {
  const [status, setStatus] = useState<Contest['status']>('open');
  return (
    <Screen
      title="Highlight challenges"
      scroll={false}
      footer={<NewContestButton kind="primary" />}
    >
      <PagedList
        pages={usePages(getContests, { query: { status } })}
        keyOf={({ id }) => id}
        renderItem={(contest) => <ContestCard contest={contest} />}
        header={<Segmented label="Show" options={TABS} value={status} onChange={setStatus} />}
        empty={
          <Empty title={`No ${status} challenges`} hint="Start one, and any player can enter." />
        }
      />
    </Screen>
  );
}
