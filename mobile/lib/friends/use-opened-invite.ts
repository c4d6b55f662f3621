import { isCode, normaliseCode, spacedCode } from '@pickup/core/rules/friend-code';
import { intendedScreen } from '../navigation';

/** The code of an invite link that was opened signed out: '' if none, undefined until the disk is read. */
export function useOpenedInvite(): string | undefined {
  const screen = intendedScreen.useValue();
  if (screen === undefined) return undefined;
  const code = screen?.startsWith('/i/') ? normaliseCode(screen) : '';
  return isCode(code) ? spacedCode(code) : '';
}
