import { useScoreSharing, useWorkoutUploads } from '@/lib/live/use-sharing';
import { useWatch } from '@/lib/live/use-watch';

/** Always mounted: a watch scores while the phone shows any screen, or none. */
export function WatchBridge(): null {
  useWatch();
  useScoreSharing();
  useWorkoutUploads();
  return null;
}
