import { screenOfLink } from '@/lib/friends/links';

/** Runs on every link that opens the phone app, before a route is chosen. */
export function redirectSystemPath({ path }: { path: string }): string {
  return screenOfLink(path);
}
