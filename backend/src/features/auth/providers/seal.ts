import { createHmac } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { App } from '../../../context';

function keyOf({ secret }: App): Buffer {
  return createHmac('sha256', secret).update('seal').digest();
}

/** Encrypts text for storage. */
export function seal(app: App, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(app));
}

export async function unseal(app: App, sealed: string): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, keyOf(app));
  return new TextDecoder().decode(plaintext);
}
