import { unfriend } from '@pickup/core/api/friends';
import type { PlayerCard } from '@pickup/core/api/players';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Inline } from '@/components/ui/Layout';
import { useWrite } from '@/lib/api/hooks';
import { BlockSheet } from './BlockButton';
import { RelationButton } from './RelationButton';

export function RelationActions({ player }: { player: PlayerCard }): ReactElement {
  const [asking, setAsking] = useState<'unfriend' | 'block'>();
  const close = (): void => setAsking(undefined);
  const end = useWrite(unfriend, { onSuccess: close });
  return (
    <Column gap="sm">
      <RelationButton person={player} />
      {player.relation !== 'self' && player.relation !== 'blocked' && (
        <Inline>
          <Button
            label="Compare"
            icon="stats-chart"
            kind="plain"
            grow
            onPress={() => router.push(`/compare/${player.id}`)}
          />
          {player.relation === 'accepted' && (
            <Button label="Unfriend" kind="plain" onPress={() => setAsking('unfriend')} />
          )}
          <IconButton
            icon="ban"
            tone="muted"
            label="Block player"
            onPress={() => setAsking('block')}
          />
        </Inline>
      )}
      {asking === 'block' && <BlockSheet player={player} onClose={close} />}
      {asking === 'unfriend' && (
        <ConfirmSheet
          title={`Unfriend ${player.displayName}?`}
          message="Your games together still count. They are not told."
          action="Unfriend"
          busy={end.isPending}
          onConfirm={() => end.mutate({ params: { userId: player.id } })}
          onClose={close}
        />
      )}
    </Column>
  );
}
