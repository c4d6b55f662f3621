import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ProfileScreen(): ReactElement {
  return (
    <Screen root title="Profile">
      {null}
    </Screen>
  );
}
