import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Choice';
import { ProgressBar } from '@/components/ui/Figures';
import type { IconName } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { dayLabel, formatLabel, plural } from '@/lib/format';
import { type Entry, peopleOf } from '@/lib/log/entry';
import { type Draft, entriesOf, type Step, STEPS } from '@/lib/log/steps';

const QUESTIONS: Record<Step, string> = {
  format: 'What did you play?',
  place: 'When and where?',
  sides: 'Who played?',
  score: 'What was the score?',
  review: 'Look right?',
};

function answersOf(entry: Entry): { step: Step; label: string; icon: IconName }[] {
  const { format, court, playedAt } = entry;
  return [
    { step: 'format', label: formatLabel(format), icon: 'basketball-outline' },
    { step: 'place', label: court?.name ?? 'No court', icon: 'location-outline' },
    { step: 'place', label: playedAt ? dayLabel(playedAt) : 'Just now', icon: 'calendar-outline' },
    { step: 'sides', label: plural(peopleOf(entry).length, 'player'), icon: 'people-outline' },
  ];
}

/** The counter, the earlier answers, each of which leads back to its step, and the question. */
export function StepHeader({
  draft,
  onTurn,
}: {
  draft: Draft;
  onTurn(step: Step): void;
}): ReactElement {
  const index = STEPS.indexOf(draft.step);
  const count = entriesOf(draft).length;
  const isWholeBatch = count > 1 && draft.step === 'review';
  const answers = answersOf(draft.entry).filter(({ step }) => STEPS.indexOf(step) < index);
  const counter = `Step ${index + 1} of ${STEPS.length}`;
  const games = isWholeBatch ? `${count} games` : `Game ${draft.before.length + 1} of ${count}`;
  return (
    <Column>
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {count > 1 ? `${counter} · ${games}` : counter}
        </Text>
        <ProgressBar label={counter} value={index + 1} max={STEPS.length} />
      </Column>
      {answers.length > 0 && !isWholeBatch && (
        <Inline wrap>
          {answers.map(({ step, label, icon }) => (
            <View key={icon} style={styles.answer}>
              <Chip label={label} icon={icon} onPress={() => onTurn(step)} />
            </View>
          ))}
        </Inline>
      )}
      <Text variant="title" role="heading" aria-level={2}>
        {QUESTIONS[draft.step]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ answer: { maxWidth: '66%' } });
