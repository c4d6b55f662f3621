import { type Team, TEAMS } from '@pickup/core/api/games';
import type { ReactElement } from 'react';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface Props {
  scores: Record<Team, number>;
  labelOf(team: Team): string;
}

export function ScoreLine({ scores, labelOf }: Props): ReactElement {
  return (
    <Inline aria-live="polite">
      {TEAMS.map((team) => (
        <Column
          key={team}
          gap="none"
          align="center"
          grow
          accessible
          role="group"
          aria-label={`${labelOf(team)}: ${scores[team]}`}
        >
          <Text variant="smallStrong" tone="muted" numberOfLines={1}>
            {labelOf(team)}
          </Text>
          <Text variant="hero">{scores[team]}</Text>
        </Column>
      ))}
    </Inline>
  );
}
