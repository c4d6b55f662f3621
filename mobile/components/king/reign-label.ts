import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** A date and no hour: everyone sees a crown, and the hour would say when its king plays. */
export function reignLabel(kingSince: string): string {
  return `Since ${format(kingSince, isThisYear(kingSince) ? 'MMM d' : 'MMM d, yyyy')}`;
}
