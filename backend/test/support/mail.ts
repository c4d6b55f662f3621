import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export function codeIn(text: string) {
  return /Your code is (\d+)/.exec(text)![1];
}

/** A real SMTP server that asks for a login and keeps what it is sent. */
export async function startMailbox() {
  const state = { mails: [] as { to: string; from: string; text: string }[], down: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }: any, _session: unknown, answer: any) {
      answer(state.down || password !== 'p@ss' ? new Error('Refused') : null, { user: username });
    },
    async onData(stream: unknown, { envelope }: any, answer: () => void) {
      const { text } = await simpleParser(stream);
      state.mails.push({ to: envelope.rcptTo[0].address, from: envelope.mailFrom.address, text });
      answer();
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return Object.assign(state, {
    settings: {
      SMTP_URL: `smtp://pickup:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'Pickup <hoops@example.com>',
    },
    to: (email: string) => state.mails.filter((mail) => mail.to === email),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
