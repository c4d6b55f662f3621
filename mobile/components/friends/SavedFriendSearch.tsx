import { getFriends } from '@pickup/core/api/friends';
import type { ReactElement } from 'react';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';
import { matching } from '@/lib/log/matches';
import { FriendRow } from './FriendRow';

/** What a search can do with no signal: look through the friends on this phone. */
export function SavedFriendSearch({ typed }: { typed: string }): ReactElement {
  const { items } = usePages(getFriends, { query: { sort: 'name' } });
  const found = matching(items, typed, ({ displayName, handle }) => `${displayName} ${handle}`);
  if (found.length === 0)
    return <Empty title="No saved friend matches" hint="Searching all players needs signal." />;
  return (
    <>
      {found.map((player) => (
        <FriendRow key={player.id} player={player} />
      ))}
    </>
  );
}
