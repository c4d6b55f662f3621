import { unfriend } from '@pickup/core/api/friends';
import type { PlayerCard } from '@pickup/core/api/players';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Inline } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useWrite } from '@/lib/api/hooks';
import { BlockSheet } from './BlockButton';
import { RelationButton } from './RelationButton';

function RelationMenu({ player, onClose }: { player: PlayerCard; onClose(): void }): ReactElement {
  const [step, setStep] = useState<'menu' | 'unfriend' | 'block'>('menu');
  const end = useWrite(unfriend, { onSuccess: onClose });
  if (step === 'block') return <BlockSheet player={player} onClose={onClose} />;
  if (step === 'unfriend') {
    return (
      <ConfirmSheet
        title={`Unfriend ${player.displayName}?`}
        message="Your games together still count. They are not told."
        action="Unfriend"
        busy={end.isPending}
        onConfirm={() => end.mutate({ params: { userId: player.id } })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={player.displayName} onClose={onClose}>
      {player.relation === 'accepted' && (
        <Button
          label="Unfriend"
          icon="person-remove-outline"
          kind="plain"
          onPress={() => setStep('unfriend')}
        />
      )}
      <Button label="Block player" icon="ban" kind="danger" onPress={() => setStep('block')} />
    </Sheet>
  );
}

export function RelationActions({ player }: { player: PlayerCard }): ReactElement {
  const [inMenu, setInMenu] = useState(false);
  const isFriend = player.relation === 'accepted';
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
          <Button
            label={isFriend ? 'Friends' : 'More'}
            icon={isFriend ? 'checkmark' : 'ellipsis-horizontal'}
            kind="plain"
            grow
            onPress={() => setInMenu(true)}
          />
        </Inline>
      )}
      {inMenu && <RelationMenu player={player} onClose={() => setInMenu(false)} />}
    </Column>
  );
}
