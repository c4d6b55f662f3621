import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return (
    <Screen root title="Home">
      {null}
    </Screen>
  );
}
