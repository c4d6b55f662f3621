import type { Person } from '@pickup/core/api/friends';
import type { PlayerRef } from '@pickup/core/api/players';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/use-room';
import { useRelation } from '@/lib/friends/use-relation';
import { byline } from '@/lib/friends/wording';

type PlayerRowProps = { player: PlayerRef } & Omit<ComponentProps<typeof Row>, 'title'>;

/** A row that opens a player's card. */
export function PlayerRow({ player, ...row }: PlayerRowProps): ReactElement {
  const { isCramped } = useRoom();
  return (
    <Row
      leading={!isCramped && <Avatar player={player} size={36} />}
      title={player.displayName}
      subtitle={byline(player)}
      onPress={() => router.push(`/player/${player.id}`)}
      {...row}
    />
  );
}

export function RepFigure({ rep }: { rep: number }): ReactElement {
  return (
    <Text variant="value" tone="accent" accessibilityLabel={`${rep} REP`}>
      {rep}
    </Text>
  );
}

function detailOf({ relation, city }: Person): string | null {
  if (relation === 'accepted') return 'Friend';
  if (relation === 'self') return 'You';
  // Two buttons leave no room for more than the handle.
  return relation === 'received' ? null : city;
}

/** A player with the next step of our relationship in the row. */
export function PersonRow({ person, note }: { person: Person; note?: string }): ReactElement {
  const { add, accept, drop } = useRelation(person);
  const { isNarrow } = useRoom();
  const name = person.displayName;
  const steps: Partial<Record<Person['relation'], ReactElement>> = {
    none: <Button label="Add" aria-label={`Add ${name}`} kind="secondary" small {...add} />,
    sent: (
      <Button
        label="Cancel"
        aria-label={`Cancel request to ${name}`}
        kind="plain"
        small
        {...drop}
      />
    ),
    received: (
      <>
        <Button label="Accept" aria-label={`Accept ${name}`} kind="secondary" small {...accept} />
        <IconButton
          icon="close"
          tone="muted"
          label={`Decline ${name}`}
          disabled={drop.busy}
          onPress={drop.onPress}
        />
      </>
    ),
  };
  const actions = steps[person.relation];
  return (
    <PlayerRow
      testID="person-row"
      player={person}
      subtitle={note ?? byline(person, detailOf(person))}
      actions={actions}
      {...(isNarrow && person.relation === 'received' && { leading: null })}
      trailing={actions ? undefined : <RepFigure rep={person.rep} />}
    />
  );
}
