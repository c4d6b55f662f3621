import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useRef } from 'react';
import { prepareQrDecoder } from '../device/qr-decoder';

export interface CameraAccess {
  /** `blocked` means that the system will not ask again. */
  state: 'asking' | 'ready' | 'denied' | 'blocked' | 'unavailable';
  askAgain(): void;
}

/** Asks once when the scanner opens, and looks again when the player comes back from Settings. */
export function useCameraAccess(): CameraAccess {
  const shouldAsk = useRef(true);
  const { data, isError, refetch } = useQuery({
    queryKey: ['camera-access'],
    async queryFn(): Promise<CameraAccess['state']> {
      const ask = shouldAsk.current;
      shouldAsk.current = false;
      const { granted, canAskAgain } = await (ask
        ? Camera.requestCameraPermissionsAsync()
        : Camera.getCameraPermissionsAsync());
      if (!granted) return canAskAgain ? 'denied' : 'blocked';
      await prepareQrDecoder();
      return 'ready';
    },
    networkMode: 'always',
    refetchOnWindowFocus: ({ state }) => state.data !== 'ready',
    staleTime: 0,
    gcTime: 0,
  });
  return {
    state: isError ? 'unavailable' : (data ?? 'asking'),
    askAgain() {
      shouldAsk.current = true;
      void refetch();
    },
  };
}
