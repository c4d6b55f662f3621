import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (value: string): Promise<void> => AsyncStorage.setItem(KEY, value),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
