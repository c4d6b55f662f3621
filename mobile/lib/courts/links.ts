import type { Point } from '@pickup/core/rules/geo';
import { router } from 'expo-router';

/** Opens Request Court with its map on `around`, or with `pin` already dropped. */
export function openRequest(start: { name?: string; around?: Point; pin?: Point }): void {
  const text = (point?: Point): string => (point ? `${point.lat},${point.lng}` : '');
  router.push({
    pathname: '/court-request',
    params: { name: start.name ?? '', around: text(start.around), pin: text(start.pin) },
  });
}
