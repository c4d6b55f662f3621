import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { useTips } from '@/lib/insights/use-tips';
import { Tip } from './Tip';

export function HomeTip(): ReactElement | null {
  const [tip] = useTips();
  return tip ? (
    <Card testID="home-tip" onPress={() => router.push('/insights')}>
      <Tip>{tip}</Tip>
    </Card>
  ) : null;
}
