import { getAchievements, type PlayerAchievement } from '@pickup/core/api/achievements';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Loaded } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';
import { AchievementCard } from './AchievementCard';
import { CATEGORY_LOOK } from './categories';

const share = ({ progress, threshold }: PlayerAchievement): number => progress / threshold;

/** What a player has unlocked, and the one that they are closest to. */
export function AchievementShelf({ userId }: { userId: string }): ReactElement {
  const query = useRead(getAchievements, { params: { id: userId } });
  const all = query.data?.items ?? [];
  const won = all.filter(({ unlocked }) => unlocked);
  const [next] = all.filter(({ unlocked }) => !unlocked).sort((a, b) => share(b) - share(a));
  const seeAll = query.data && (
    <Button
      label={`${won.length} of ${all.length}`}
      aria-label={`All achievements, ${won.length} of ${all.length} unlocked`}
      kind="link"
      icon="list"
      small
      onPress={() => router.push(`/achievements/${userId}`)}
    />
  );
  return (
    <Section title="Achievements" action={seeAll}>
      <Loaded query={query}>
        {() => (
          <>
            {won.length > 0 && (
              <Inline wrap testID="unlocked-achievements">
                {won.map(({ code, name, category }) => (
                  <Tag key={code} label={name} tone="honour" icon={CATEGORY_LOOK[category].icon} />
                ))}
              </Inline>
            )}
            {next && <AchievementCard achievement={next} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
