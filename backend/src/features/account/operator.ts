import { z } from 'zod';
import { readSettings } from '../../config';
import type { App } from '../../context';

const settings = z.object({ SUPPORT_EMAIL: z.email().optional() });

/** Where players reach whoever runs this server. Both app stores require one. */
export function supportEmail({ config }: App): string | undefined {
  return readSettings(settings, config.env).SUPPORT_EMAIL;
}
