import Toast from 'react-native-toast-message';
import { ApiError } from './api/error';
import { reportCrash } from './device/crash-reports';

export const toast = {
  success: (text1: string): void => Toast.show({ type: 'success', text1, visibilityTime: 2500 }),
  error: (text1: string): void => Toast.show({ type: 'error', text1, visibilityTime: 5000 }),
};

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

/** The end of the line for a failed action: the player is told, and a bug is reported. */
export function showError(error: unknown): void {
  if (!(error instanceof ApiError)) reportCrash(error);
  toast.error(messageOf(error));
}

/** For background work that will be tried again. Being offline is expected, so only bugs are reported. */
export function reportUnexpected(error: unknown): void {
  if (!(error instanceof ApiError)) reportCrash(error);
}
