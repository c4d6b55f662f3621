import { guestName } from '@pickup/core/api/games';
import { check } from '@pickup/core/api/problem';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorText, SearchField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Missing } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { distinct } from '@/lib/log/matches';
import { guestPerson, peopleMatching, type Person } from '@/lib/log/people';
import { useFriends } from '@/lib/log/use-friends';
import { useGuests, useMyself } from '@/lib/log/use-people';
import { PersonRows } from './PersonRows';

const newGuest = z.object({ guestName });

interface Props {
  title: string;
  /** Offered first, beside me, my friends and my remembered guests. */
  extras: readonly Person[];
  chosen: readonly string[];
  isOffered?(person: Person): boolean;
  onToggle(person: Person): void;
  onClose(): void;
}

/** Picks friends and remembered guests, and makes a new guest of any name that is typed. */
export function PeopleSheet({
  title,
  extras,
  chosen,
  isOffered = () => true,
  onToggle,
  onClose,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const me = useMyself();
  const friends = useFriends();
  const guests = useGuests();
  const known = distinct([...(me ? [me] : []), ...(friends.data ?? []), ...guests]);
  // Rows keep their place as they are picked, so only those who are listed nowhere else go on top.
  const ids = new Set(known.map(({ id }) => id));
  const people = distinct([...extras.filter(({ id }) => !ids.has(id)), ...known]);
  const found = peopleMatching(people.filter(isOffered), typed);
  const groups = [
    { title: 'Players', people: found.filter(({ isGuest }) => !isGuest) },
    { title: 'Guests', people: found.filter(({ isGuest }) => isGuest) },
  ].filter((group) => group.people.length > 0);
  const guest = typed.trim() === '' ? undefined : check(newGuest, { guestName: typed });

  function pick(person: Person): void {
    setTyped('');
    onToggle(person);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall
      footer={!guest && <Button label="Done" onPress={onClose} />}
    >
      <SearchField
        label="Friend or guest name"
        autoCapitalize="words"
        value={typed}
        onChangeText={setTyped}
      />
      {guest ? (
        <ErrorText>{guest.ok ? undefined : guest.problems[0].message}</ErrorText>
      ) : (
        <Text variant="small" tone="muted">
          No account? Type a name to add a guest.
        </Text>
      )}
      {groups.map((group) => (
        <Section key={group.title} title={group.title}>
          <PersonRows people={group.people} chosen={chosen} onPick={pick} />
        </Section>
      ))}
      {guest?.ok && (
        <>
          <Button
            label={`Add “${guest.value.guestName}” as a guest`}
            icon="person-add-outline"
            kind={found.length > 0 ? 'plain' : 'secondary'}
            onPress={() => pick(guestPerson(guest.value.guestName))}
          />
          <Notice>A guest needs no account, and can claim their games later.</Notice>
        </>
      )}
      {!friends.data && !guest && <Missing query={friends} />}
    </Sheet>
  );
}
