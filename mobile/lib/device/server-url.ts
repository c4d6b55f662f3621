import Constants from 'expo-constants';

/** `PUBLIC_URL` at the time the app was built. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl ?? 'http://localhost:3000';
