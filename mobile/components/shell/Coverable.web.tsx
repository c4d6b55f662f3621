import { useIsFocused } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { color } from '@/lib/theme';

/**
 * In a browser the stack would take a covered screen out of the layout. A list on it then measures
 * every row as 0 high, mounts them all, and loses its place. Under this kind of screen it stays.
 */
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' } as const;

/** An opaque layer of its own, which the browser can uncover without painting it again. */
const PAINTED = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  background: color.page,
  contain: 'strict',
  willChange: 'transform',
} as const;
// Not `content-visibility`: a list under that lays the whole screen out anew for each row it measures.
const SET_ASIDE = { ...PAINTED, visibility: 'hidden' } as const;

/** Whether this is its navigator's open screen, or the one that Back leads to. */
function useIsAtHand(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ type, routes, index }) =>
      routes[index]?.key === key || (type === 'stack' && routes[index - 1]?.key === key),
  );
}

/** Keeps a covered screen's layout, out of the keyboard's reach. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  // Both restyle a whole screen, so they follow the frame that answers the tap.
  const isReachable = useDeferredValue(isInFront);
  const isAtHand = useDeferredValue(useIsAtHand());
  return (
    <div style={isInFront || isAtHand ? PAINTED : SET_ASIDE} inert={!isReachable}>
      {children}
    </div>
  );
}
