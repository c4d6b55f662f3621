import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

export interface DevicePosition {
  status: 'finding' | 'found' | 'unasked' | 'denied' | 'unavailable';
  position?: Position;
  /** Prompts for permission if the system still allows that, then looks again. */
  ask(): Promise<void>;
}

const FIX_TIMEOUT_MS = 10_000;
const FRESH_MS = 2 * 60_000;

async function locate(): Promise<Omit<DevicePosition, 'ask'>> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (!granted)
    return { status: status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked' };
  // The module has no timeout of its own, and indoors a fix may never come.
  const fix =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null)),
    ]));
  if (!fix) return { status: 'unavailable' };
  return { status: 'found', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
}

/** Where the phone is. It never prompts by itself: a screen calls `ask`. */
export function usePosition(): DevicePosition {
  const { data, isError, refetch } = useQuery({
    queryKey: ['device-position'],
    queryFn: locate,
    networkMode: 'always',
    staleTime: FRESH_MS,
    refetchOnWindowFocus: 'always',
    retry: false,
  });
  return {
    ...(data ?? { status: isError ? 'unavailable' : 'finding' }),
    async ask() {
      await Location.requestForegroundPermissionsAsync();
      await refetch();
    },
  };
}

/** The `near` parameter, to about 10 m, so that a drifting fix does not refetch every list. */
export function nearOf({ lat, lng }: Position): string {
  return `${lat.toFixed(4)},${lng.toFixed(4)}`;
}
