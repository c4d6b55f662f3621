import { getChallenges } from '@pickup/core/api/challenges';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChallengeSummary } from '@/components/challenges/ChallengeSummary';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';

export default function ChallengesScreen(): ReactElement {
  return (
    <Screen
      title="Challenges"
      scroll={false}
      footer={<Button label="New Challenge" onPress={() => router.push('/challenge/new')} />}
    >
      <PagedList
        pages={usePages(getChallenges, {})}
        keyOf={({ id }) => id}
        renderItem={(challenge) => (
          <ChallengeSummary
            challenge={challenge}
            onPress={() => router.push(`/challenge/${challenge.id}`)}
          />
        )}
        empty={
          <Empty
            title="No challenges yet"
            hint="Call out a friend here, any player from their card, or a king from their court."
          />
        }
      />
    </Screen>
  );
}
