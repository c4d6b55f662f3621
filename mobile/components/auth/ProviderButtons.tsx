import { getProviders, PROVIDER_LABELS, type ProviderName } from '@pickup/core/api/auth';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useRead } from '@/lib/api/hooks';
import { useProviderSignIn } from './use-provider-sign-in';

function ProviderButton({ provider }: { provider: ProviderName }): ReactElement {
  const { ready, busy, start } = useProviderSignIn(provider);
  return (
    <Button
      label={`Continue with ${PROVIDER_LABELS[provider]}`}
      kind="plain"
      icon={`logo-${provider}`}
      disabled={!ready}
      busy={busy}
      onPress={start}
    />
  );
}

export function ProviderButtons(): ReactElement | null {
  const providers = useRead(getProviders, {}).data?.providers ?? [];
  // The App Store allows another company's sign-in only beside Apple's.
  const allowed = Platform.OS !== 'ios' || providers.includes('apple');
  if (providers.length === 0 || !allowed) return null;
  return (
    <Column gap="sm">
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} />
      ))}
    </Column>
  );
}
