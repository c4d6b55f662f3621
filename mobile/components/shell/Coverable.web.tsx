import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/**
 * In a browser the stack would take a covered screen out of the layout. A list on it then measures
 * every row as 0 high, mounts them all, and loses its place. Under this kind of screen it stays.
 */
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' } as const;

const IN_FRONT = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const COVERED = { ...IN_FRONT, contentVisibility: 'hidden' } as const;

/** Keeps a covered screen's layout, but neither paints it nor lets the keyboard reach it. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  return <div style={useIsFocused() ? IN_FRONT : COVERED}>{children}</div>;
}
