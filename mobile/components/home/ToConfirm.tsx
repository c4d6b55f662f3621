import { type Game, getInbox } from '@pickup/core/api/games';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { DisputeSheet } from '@/components/game/DisputeSheet';
import { InboxCard } from '@/components/game/InboxCard';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { usePages } from '@/lib/api/hooks';

/** The oldest game that waits for me, and the way to the rest. */
export function ToConfirm(): ReactElement {
  const { items, first } = usePages(getInbox, {});
  const [disputing, setDisputing] = useState<Game>();
  const game = items.find(({ can }) => can.confirm) ?? items[0];
  const total = first?.total ?? 0;
  return (
    <>
      {game && (
        <Section
          title="Waiting for you"
          action={
            total > 1 && (
              <Button
                label={`See all ${total}`}
                kind="link"
                small
                onPress={() => router.push('/inbox')}
              />
            )
          }
        >
          <InboxCard game={game} urgent onDispute={setDisputing} />
        </Section>
      )}
      {disputing && <DisputeSheet game={disputing} onClose={() => setDisputing(undefined)} />}
    </>
  );
}
