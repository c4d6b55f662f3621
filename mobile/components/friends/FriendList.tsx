import { type FriendSort, getFriends } from '@pickup/core/api/friends';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choice';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Empty } from '@/components/ui/States';
import { refresh } from '@/lib/api/cache';
import { usePages } from '@/lib/api/hooks';
import { FriendRow } from './FriendRow';
import { KeptScans, Requests } from './Requests';
import { Suggestions } from './Suggestions';

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'rep', label: 'REP' },
  { value: 'recent', label: 'Last game' },
] as const;

/** Whatever waits for an answer, then my friends, then who else I might know. */
export function FriendList(): ReactElement {
  const [sort, setSort] = useState<FriendSort>('name');
  const friends = usePages(getFriends, { query: { sort } }, { keepPrevious: true });
  return (
    <PagedList
      pages={friends}
      keyOf={({ id }) => id}
      renderItem={(player) => <FriendRow player={player} />}
      onRefresh={() => refresh(['friends'])}
      header={
        <>
          <Requests direction="received" />
          <KeptScans />
          <Requests direction="sent" />
          <Suggestions playedTogether />
          <Section title="Your friends">
            {friends.items.length > 1 && (
              <Segmented label="Sort friends by" options={SORTS} value={sort} onChange={setSort} />
            )}
          </Section>
        </>
      }
      empty={
        <Empty
          title="No friends yet"
          hint="Scan the code of someone you just played, or send your crew a link."
        >
          <Button
            label="Invite a friend"
            kind="secondary"
            small
            onPress={() => router.push('/invite')}
          />
        </Empty>
      }
      footer={<Suggestions playedTogether={false} />}
    />
  );
}
