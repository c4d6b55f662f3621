import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SignInScreen(): ReactElement {
  return (
    <Screen root title="Sign in">
      {null}
    </Screen>
  );
}
