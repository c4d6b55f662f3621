import { getBlocked } from '@pickup/core/api/friends';
import type { ReactElement } from 'react';
import { PlayerRow } from '@/components/friends/PersonRow';
import { UnblockButton } from '@/components/friends/RelationButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';

export default function BlockedScreen(): ReactElement {
  return (
    <Screen title="Blocked players" scroll={false}>
      <PagedList
        pages={usePages(getBlocked, {})}
        keyOf={({ id }) => id}
        renderItem={(player) => (
          <PlayerRow
            player={player}
            actions={<UnblockButton key={player.id} player={player} small />}
          />
        )}
        empty={
          <Empty title="You have blocked nobody" hint="You can block a player from their card." />
        }
      />
    </Screen>
  );
}
