import type { Person } from '@pickup/core/api/friends';
import { getPlayer } from '@pickup/core/api/players';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Empty } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';
import { type Added, keptScans } from '@/lib/friends/add-by-code';
import { PersonCard } from './PersonCard';
import { RelationButton } from './RelationButton';

export function KeptNotice(): ReactElement {
  const stillKept = keptScans.useValue()?.length !== 0;
  return (
    <Card kind="hero">
      {stillKept ? (
        <Empty title="Code saved" hint="The request goes out by itself when you have signal." />
      ) : (
        <Empty title="Back online" hint="Your sent requests are on the Friends tab." />
      )}
    </Card>
  );
}

/** Follows the relationship live, so the card turns to Log Game the moment they accept. */
function ScannedPerson({ scanned, onAgain }: { scanned: Person; onAgain(): void }): ReactElement {
  const card = useRead(getPlayer, { params: { id: scanned.id } });
  const person = card.isFetchedAfterMount && card.isSuccess ? card.data : scanned;
  return (
    <>
      <PersonCard person={person} />
      {person.relation === 'accepted' && <RelationButton person={person} />}
      <Inline>
        <Button
          label="View card"
          kind="plain"
          grow
          onPress={() => router.push(`/player/${person.id}`)}
        />
        <Button label="Add another" kind="plain" grow onPress={onAgain} />
      </Inline>
    </>
  );
}

export function ScanResult({ added, onAgain }: { added: Added; onAgain(): void }): ReactElement {
  if (added.status !== 'kept') return <ScannedPerson scanned={added.player} onAgain={onAgain} />;
  return (
    <>
      <KeptNotice />
      <Button label="Add another" kind="plain" onPress={onAgain} />
    </>
  );
}
