import type { PlayerCard } from '@pickup/core/api/players';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function ChallengeButton({
  player,
  grow,
}: {
  player: PlayerCard;
  grow?: boolean;
}): ReactElement | null {
  if (player.relation === 'self' || player.relation === 'blocked') return null;
  return (
    <Button
      label="Challenge"
      kind="plain"
      grow={grow}
      icon="flash-outline"
      onPress={() => router.push(`/challenge/new?toId=${player.id}`)}
    />
  );
}
