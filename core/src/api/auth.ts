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

// bcrypt ignores everything past 72 bytes, so a longer password would only seem stronger.
export const newPassword = z
  .string()
  .min(8)
  .refine((value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES, {
    params: { fault: `must be at most ${MAX_PASSWORD_BYTES} bytes` },
  });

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
  body: z.object({ email, password: newPassword }),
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
