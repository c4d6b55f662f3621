import { confirmGame, type Game } from '@pickup/core/api/games';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useWrite } from '@/lib/api/hooks';
import { signed } from '@/lib/format';
import { useMyId } from '@/lib/session';
import { toast } from '@/lib/toast';

// The next game slides under the thumb after a confirm. A double tap must not confirm it unread.
const DOUBLE_TAP_MS = 600;
const useResting = create<boolean>(() => false);

function rest(): void {
  useResting.setState(true);
  setTimeout(() => useResting.setState(false), DOUBLE_TAP_MS);
}

function outcomeOf(game: Game, myId: string): string {
  if (game.status === 'pending') return 'Noted. It counts once an opponent confirms.';
  const repDelta = game.players.find(({ userId }) => userId === myId)?.repDelta;
  return game.rated && typeof repDelta === 'number'
    ? `Game confirmed: ${signed(repDelta)} REP`
    : 'Game confirmed';
}

interface Props {
  game: Game;
  /** In a list, where the screen's main action is another. */
  small?: boolean;
  onDispute(game: Game): void;
}

export function AnswerButtons({ game, small, onDispute }: Props): ReactElement {
  const myId = useMyId();
  const confirm = useWrite(confirmGame, {
    onSuccess(confirmed) {
      rest();
      toast.success(outcomeOf(confirmed, myId));
    },
  });
  const resting = useResting();
  return (
    <Inline>
      <Button label="Dispute" kind="plain" small={small} grow onPress={() => onDispute(game)} />
      <Button
        label="Confirm"
        icon="checkmark"
        kind={small ? 'secondary' : 'primary'}
        small={small}
        grow
        disabled={resting}
        busy={confirm.isPending && confirm.variables.params.id === game.id}
        onPress={() =>
          confirm.mutate({ params: { id: game.id }, body: { revision: game.revision } })
        }
      />
    </Inline>
  );
}
