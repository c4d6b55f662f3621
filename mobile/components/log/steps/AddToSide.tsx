import type { Team } from '@pickup/core/api/games';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { Person } from '@/lib/log/people';
import type { Offer } from '../PeopleFound';
import { PeopleSheet } from '../PeopleSheet';

interface Props extends Offer {
  team: Team;
  isShort: boolean;
  onToggle(person: Person): void;
}

/** For a side with room. The sheet stays open for more, and goes with its button once the side is full. */
export function AddToSide({ team, isShort, ...picking }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={`Add to side ${team}`}
        icon="add"
        kind={isShort ? 'secondary' : 'plain'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeopleSheet title={`Side ${team}`} {...picking} onClose={() => setOpen(false)} />}
    </>
  );
}
