import { getContests } from '@pickup/core/api/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { usePages } from '@/lib/api/hooks';
import { ContestCard } from './ContestCard';
import { NewContestButton } from './NewContestButton';
import { Strip } from './Strip';

export function OpenContests(): ReactElement {
  const { query, items } = usePages(getContests, { query: { status: 'open' } });
  return (
    <Section
      title="Highlight challenges"
      action={
        <Button label="See all" kind="link" small onPress={() => router.push('/highlights')} />
      }
    >
      {items.length > 0 ? (
        <Strip query={query}>
          {items.map((contest) => (
            <ContestCard key={contest.id} contest={contest} style={{ width: 256 }} />
          ))}
        </Strip>
      ) : (
        <NewContestButton kind="plain" />
      )}
    </Section>
  );
}
