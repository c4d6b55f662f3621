import { getTrends } from '@pickup/core/api/insights';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Tip } from '@/components/insights/Tip';
import { Trends } from '@/components/insights/Trends';
import { Variety } from '@/components/insights/Variety';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';
import { useTips } from '@/lib/insights/use-tips';

export default function InsightsScreen(): ReactElement {
  const trends = useRead(getTrends, {});
  const tips = useTips();
  return (
    <Screen title="Insights">
      {tips.length > 0 && (
        <Card testID="tips">
          {tips.map((tip) => (
            <Tip key={tip}>{tip}</Tip>
          ))}
        </Card>
      )}
      <Loaded query={trends}>
        {({ games }) =>
          games.length > 0 ? (
            <Trends games={games} />
          ) : (
            <Empty title="No trends yet" hint="They start with your first confirmed game.">
              <Button label="Log Game" kind="secondary" small onPress={() => router.push('/log')} />
            </Empty>
          )
        }
      </Loaded>
      <Variety />
    </Screen>
  );
}
