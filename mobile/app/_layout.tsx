// Other modules run on first use. This one has to be watching before anything can crash.
import '@/lib/device/crash-reports';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Providers } from '@/components/shell/Providers';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </Providers>
  );
}
