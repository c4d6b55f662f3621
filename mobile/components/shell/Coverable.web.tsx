import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { color } from '@/lib/theme';

/**
 * In a browser the stack would take a covered screen out of the layout. A list on it then measures
 * every row as 0 high, mounts them all, and loses its place. Under this kind of screen it stays.
 */
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' } as const;

const IN_FRONT = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  background: color.page,
} as const;
const COVERED = { ...IN_FRONT, visibility: 'hidden' } as const;

/** Keeps a covered screen's layout, but neither paints it nor lets the keyboard reach it. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  // Hiding restyles the whole screen, and can wait: what covers it is opaque.
  const wasInFront = useDeferredValue(isInFront);
  return <div style={isInFront || wasInFront ? IN_FRONT : COVERED}>{children}</div>;
}
