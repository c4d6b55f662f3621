import { getPlayer } from '@pickup/core/api/players';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerMenu } from '@/components/friends/PlayerMenu';
import { PlayerCardScreen } from '@/components/player/PlayerCardScreen';
import { useRead } from '@/lib/api/hooks';

export default function PlayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useRead(getPlayer, { params: { id } });
  return (
    <PlayerCardScreen
      title="Player Card"
      card={card}
      actions={card.data && card.data.relation !== 'self' && <PlayerMenu player={card.data} />}
    />
  );
}
