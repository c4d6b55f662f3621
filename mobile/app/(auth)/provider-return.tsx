import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactElement, useEffect } from 'react';
import { Loading } from '@/components/ui/States';

/**
 * Where Apple and Google sign-in comes back. In a browser this is the popup, which hands its address to
 * its opener. Android opens it as a link over Sign in, which is already finishing the job.
 */
export default function ProviderReturnScreen(): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') router.dismissTo('/sign-in');
  }, []);
  return <Loading />;
}
