import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Env, readSettings } from '../../config';
import type { App } from '../../context';

const TIMEOUT_MS = 10_000;

const settings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Pickup <pickup@localhost>'),
});

export interface Mail {
  userId: string;
  to: string;
  subject: string;
  text: string;
}

export function mailSettings(env: Env): z.output<typeof settings> {
  return readSettings(settings, env);
}

/** One file per account, so that the folder holds only the latest mail and a deletion can find it. */
function mailFile({ config }: App, userId: string): string {
  return path.join(config.DATA_DIR, 'mail', `${userId}.eml`);
}

/** Sends through the operator's SMTP server, or writes to the mail folder when there is none. */
export async function sendMail(app: App, { userId, ...mail }: Mail): Promise<void> {
  const { SMTP_URL: url, MAIL_FROM: from } = mailSettings(app.config.env);
  if (url) {
    const patience = {
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    };
    await createTransport({ url, ...patience }).sendMail({ from, ...mail });
    return;
  }
  const { message } = await createTransport({ streamTransport: true }).sendMail({ from, ...mail });
  const file = mailFile(app, userId);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, message, { mode: 0o600 });
  app.log.info({ file }, 'SMTP_URL is not set, so a mail was written to a file');
}

export function removeMail(app: App, userId: string): Promise<void> {
  return rm(mailFile(app, userId), { force: true });
}
