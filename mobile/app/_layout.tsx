// Other modules run on first use. This one has to be watching before anything can crash.
import '@/lib/device/crash-reports';
import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { Providers } from '@/components/shell/Providers';
import { useWhenConnected } from '@/lib/connection';
import { sendSignOuts } from '@/lib/sign-in';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  useWhenConnected(sendSignOuts);
  return (
    <Providers>
      <Slot />
    </Providers>
  );
}
