import type { Court } from '@pickup/core/api/courts';
import type { Point } from '@pickup/core/rules/geo';
import { router } from 'expo-router';

interface Start {
  name?: string;
  around?: Point;
  pin?: Point;
}

// A route's parameters are text, so the form that waits for a court is kept here.
let asker: ((court: Court) => void) | undefined;

/**
 * Opens Request Court with its map on `around`, or with `pin` already dropped.
 * With `onCourt`, it comes back with the court instead of opening it.
 */
export function openRequest(start: Start, onCourt?: (court: Court) => void): void {
  const text = (point?: Point): string => (point ? `${point.lat},${point.lng}` : '');
  asker = onCourt;
  router.push({
    pathname: '/court-request',
    params: {
      name: start.name ?? '',
      around: text(start.around),
      pin: text(start.pin),
      asked: onCourt ? 'yes' : '',
    },
  });
}

/** Leaves Request Court: back to the form that asked for the court, or on to the court itself. */
export function closeRequest(court: Court, wasAsked: boolean): void {
  if (!wasAsked || !asker) return router.replace(`/court/${court.id}`);
  asker(court);
  asker = undefined;
  router.back();
}
