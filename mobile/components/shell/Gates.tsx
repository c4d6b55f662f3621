import { type Href, Redirect, Stack, usePathname, useUnstableGlobalHref } from 'expo-router';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Deferred } from '@/components/ui/Deferred';
import { intendedScreen } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { reportUnexpected } from '@/lib/toast';
import { answerFirst } from './answer-first';
import { STACK_OPTIONS } from './Coverable';
import { Services } from './Services';

// The gate renders on every navigation, and these must not follow it.
const PlayerScreens = memo(function PlayerScreens(): ReactElement {
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={answerFirst} />
      <Deferred>
        <Services />
      </Deferred>
    </>
  );
});

/** Guards every screen of a player. A visitor who came by a link is brought back to it afterwards. */
export function PlayerGate(): ReactElement {
  const session = useSession((state) => state.session);
  const isPlayer = session?.hasProfile === true;
  const href = useUnstableGlobalHref().replace(/^\/app(?=\/|$)/, '');
  // Only a link counts: after a sign-out, the next account should start at Home.
  const [arrivedAt] = useState(isPlayer || href === '/' || href === '' ? undefined : href);
  useEffect(() => {
    if (isPlayer || arrivedAt)
      intendedScreen.update(() => (isPlayer ? null : (arrivedAt ?? null))).catch(reportUnexpected);
  }, [isPlayer, arrivedAt]);
  if (!isPlayer) return <Redirect href={session ? '/profile-setup' : '/sign-in'} />;
  return <PlayerScreens key={session.userId} />;
}

/** Holds the screens before that, and moves a visitor on as soon as each step is done. */
export function VisitorGate(): ReactElement | null {
  const session = useSession((state) => state.session);
  const intended = intendedScreen.useValue();
  const inSetup = usePathname() === '/profile-setup';
  if (session?.hasProfile)
    return intended === undefined ? null : <Redirect href={(intended ?? '/') as Href} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {Boolean(session) !== inSetup && <Redirect href={session ? '/profile-setup' : '/sign-in'} />}
    </>
  );
}
