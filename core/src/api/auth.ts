import { z } from 'zod';
import { endpoint } from './endpoint';
import { done } from './fields';

const MAX_PASSWORD_BYTES = 72;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like you@example.com.'));

/** bcrypt ignores everything past 72 bytes, so a longer password would only seem stronger. */
export function fitsPasswordHash(password: string): boolean {
  return new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES;
}

export const newPassword = z
  .string()
  .min(8)
  .refine(fitsPasswordHash, { params: { fault: `must be at most ${MAX_PASSWORD_BYTES} bytes` } });

/** A password to be checked. Whatever its length, a wrong one is simply wrong. */
export const typedPassword = z.string().min(1, 'Enter your password.');

export const tokenReply = z.object({ token: z.string() });

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account, accepting the terms',
  access: 'public',
  topics: [],
  body: z.object({ email, password: newPassword }),
  reply: tokenReply,
});

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in by email and password',
  access: 'public',
  topics: [],
  body: z.object({ email, password: typedPassword }),
  reply: tokenReply,
});

export const logout = endpoint({
  method: 'POST',
  path: '/me/sign-out',
  summary: 'End this sign-in',
  access: 'account',
  topics: [],
  reply: done,
});
