import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function FriendsScreen(): ReactElement {
  return (
    <Screen root title="Friends">
      {null}
    </Screen>
  );
}
