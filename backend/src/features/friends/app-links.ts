import { z } from 'zod';
import { type Env, readSettings } from '../../config';

const storeUrl = z.url({ protocol: /^https$/ }).optional();
const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const settings = z.object({
  APP_ID: z.string().default('app.pickup.basketball'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toUpperCase()))
    .refine((list) => list.every((entry) => FINGERPRINT.test(entry)), {
      error: 'ANDROID_CERT_SHA256 must be SHA-256 fingerprints (AB:CD:…), separated by commas.',
    })
    .optional(),
  APP_STORE_URL: storeUrl,
  PLAY_STORE_URL: storeUrl,
});
export type AppLinks = z.output<typeof settings>;

/** How the phone app is known to the stores and to the two systems' link checks. */
export function readAppLinks(env: Env): AppLinks {
  return readSettings(settings, env);
}
