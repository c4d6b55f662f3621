import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CourtsScreen(): ReactElement {
  return (
    <Screen root title="Courts">
      {null}
    </Screen>
  );
}
