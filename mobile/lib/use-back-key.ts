import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back key to the screen in front, so that it goes back a step and not a screen. */
export function useBackKey(onBack: () => void, isWanted = true): void {
  const isActive = useIsFocused() && isWanted && Platform.OS === 'android';
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
