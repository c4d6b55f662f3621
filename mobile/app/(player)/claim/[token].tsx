import { type Claim, claimCard, getClaim } from '@pickup/core/api/invites';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestCardPanel } from '@/components/friends/GuestCardPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { isShowable, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useRead, useWrite } from '@/lib/api/hooks';

function explain({ state, sender: { displayName }, card }: Claim): string {
  switch (state) {
    case 'open':
      return `${displayName} kept score while you played as ${card.name}. Claim the card to add those games, stats and XP to yours, and to become friends. REP starts with your next game.`;
    case 'claimed':
      return `These games are on your card now, thanks to ${displayName}.`;
    case 'own_guest':
      return `This is your own guest. Send the link to ${card.name}, who can use it once.`;
  }
}

export default function ClaimScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const claim = useRead(getClaim, { params: { token } });
  const redeem = useWrite(claimCard);
  const state = (redeem.data ?? (isShowable(claim) ? claim.data : undefined))?.state;
  return (
    <Screen
      title="Claim your card"
      footer={
        <>
          {state === 'open' && (
            <Button
              label="Claim my card"
              busy={redeem.isPending}
              onPress={() => redeem.mutate({ params: { token } })}
            />
          )}
          {state === 'claimed' ? (
            <Button label="See my card" onPress={() => router.dismissTo('/profile')} />
          ) : (
            <Button label="Go Home" kind="plain" onPress={() => router.dismissTo('/')} />
          )}
        </>
      }
    >
      <Loaded query={claim}>
        {(found) => (
          <>
            <GuestCardPanel card={found.card} />
            <Text tone="muted" center aria-live="polite">
              {explain(redeem.data ?? found)}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
