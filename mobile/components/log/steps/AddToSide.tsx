import type { Team } from '@pickup/core/api/games';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { letDraw } from '@/lib/let-draw';
import type { Person } from '@/lib/log/people';
import type { Offer } from '../PeopleFound';
import { PeopleSheet } from '../PeopleSheet';

interface Props extends Offer {
  team: Team;
  /** How many players the side may have. */
  size: { min: number; max: number };
  onToggle(person: Person): void;
}

/** For a side with room. The sheet stays open until the side is full. */
export function AddToSide({ team, size, onToggle, ...offer }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { chosen } = offer;

  async function toggle(person: Person): Promise<void> {
    if (chosen.length + 1 === size.max && !chosen.includes(person.id)) {
      setOpen(false);
      await letDraw();
    }
    onToggle(person);
  }

  return (
    <>
      <Button
        label={`Add to side ${team}`}
        icon="add"
        kind={chosen.length < size.min ? 'secondary' : 'plain'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PeopleSheet
          title={`Side ${team}`}
          {...offer}
          onToggle={(person) => void toggle(person)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
