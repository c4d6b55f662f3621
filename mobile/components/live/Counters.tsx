import { TEAMS } from '@pickup/core/api/games';
import type { Tap } from '@pickup/core/api/watch';
import { tally } from '@pickup/core/rules/live-game';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choice';
import { Column, Inline } from '@/components/ui/Layout';
import { sideLabel } from '@/lib/log/entry';
import { type LiveGame, stamp, teamIn } from '@/lib/live/store';
import { useMyId } from '@/lib/session';

const VALUES = [1, 2, 3] as const;

export function Counters({
  game: { entry, taps },
  onTap,
}: {
  game: LiveGame;
  onTap(tap: Tap): void;
}): ReactElement {
  const myTeam = teamIn(entry, useMyId());
  const [nextIsMine, setNextIsMine] = useState(false);
  const { points, assists, rebounds } = tally(taps);
  return (
    <Column gap="sm" style={{ flexGrow: 1 }}>
      {myTeam && entry.format !== '1v1' && (
        <Chip
          label={`Next basket is mine · ${points} so far`}
          icon="person"
          selected={nextIsMine}
          onPress={() => setNextIsMine(!nextIsMine)}
        />
      )}
      {myTeam && (
        <Inline>
          <Button
            label={`Assist · ${assists}`}
            kind="plain"
            small
            grow
            onPress={() => onTap({ ...stamp(), kind: 'assist' })}
          />
          <Button
            label={`Rebound · ${rebounds}`}
            kind="plain"
            small
            grow
            onPress={() => onTap({ ...stamp(), kind: 'rebound' })}
          />
        </Inline>
      )}
      <Inline align="stretch" style={{ flexGrow: 1 }}>
        {TEAMS.map((team) => (
          <Column key={team} gap="sm" grow>
            {VALUES.map((value) => (
              <Button
                key={value}
                label={`+${value}`}
                aria-label={`${value} for ${sideLabel(entry, team)}`}
                kind="secondary"
                style={{ flexGrow: 1 }}
                onPress={() => {
                  onTap({
                    ...stamp(),
                    kind: 'points',
                    team,
                    value,
                    mine: nextIsMine && team === myTeam,
                  });
                  if (team === myTeam) setNextIsMine(false);
                }}
              />
            ))}
          </Column>
        ))}
      </Inline>
    </Column>
  );
}
