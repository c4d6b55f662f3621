import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ProfileSetupScreen(): ReactElement {
  return (
    <Screen root title="Set up your card">
      {null}
    </Screen>
  );
}
