import { GAME_TOPICS, getHistory } from '@pickup/core/api/games';
import type { PlayerCard } from '@pickup/core/api/players';
import type { ComponentProps, ReactElement } from 'react';
import { GameRow } from '@/components/game/GameRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty, isShowable, Loaded, type QueryState } from '@/components/ui/States';
import { refresh } from '@/lib/api/cache';
import { usePages } from '@/lib/api/hooks';
import { PlayerOverview } from './PlayerOverview';

function WithHistory({ player }: { player: PlayerCard }): ReactElement {
  const history = usePages(getHistory, { params: { id: player.id } });
  const isMe = player.relation === 'self';
  const isNew = isMe && player.games === 0 && history.items.length === 0;
  return (
    <PagedList
      pages={history}
      keyOf={({ id }) => id}
      renderItem={(game) => <GameRow game={game} userId={player.id} />}
      header={<PlayerOverview player={player} isNew={isNew} />}
      onRefresh={() => refresh(GAME_TOPICS)}
      empty={
        <Empty
          title="No games yet"
          hint={
            isMe
              ? 'Every game you play or log will be listed here.'
              : 'Confirmed games will be listed here.'
          }
        />
      }
    />
  );
}

function WithoutHistory({ player }: { player: PlayerCard }): ReactElement {
  return (
    <>
      <PlayerOverview player={player} isNew={false} />
      <Empty
        title="This history is private"
        hint="Games show where a player is and when, so only their friends see them."
      />
    </>
  );
}

type Frame = Pick<ComponentProps<typeof Screen>, 'title' | 'root' | 'actions'>;

/** The Player Card, for the Profile tab and for anyone else. */
export function PlayerCardScreen({
  card,
  ...frame
}: Frame & { card: QueryState<PlayerCard> }): ReactElement {
  return (
    <Screen {...frame} scroll={!(isShowable(card) && card.data?.historyVisible)}>
      <Loaded query={card}>
        {(player) =>
          player.historyVisible ? (
            <WithHistory player={player} />
          ) : (
            <WithoutHistory player={player} />
          )
        }
      </Loaded>
    </Screen>
  );
}
