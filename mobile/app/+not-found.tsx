import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <Empty title="That link leads nowhere" hint="It may be mistyped or out of date.">
        <Button label="Go Home" onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
