import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android crashes on mounting a map when the app was built with no key for one. */
export function canDrawMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
