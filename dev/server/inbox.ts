import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { InboxMail } from './contracts';

export interface Inbox {
  smtpUrl: string;
  /** Newest first. Without `email`, the mails to every address. */
  listMails: (email?: string) => InboxMail[];
  close: () => Promise<void>;
}

async function parseMail(stream: Readable): Promise<InboxMail> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  const [link = '', token = ''] = /\S+[?&]token=([\w-]+)/.exec(text) ?? [];
  const recipient = to?.[0]?.address ?? '';
  return {
    id: randomUUID(),
    to: recipient,
    subject,
    text,
    html,
    link,
    token,
    receivedAt: Date.now(),
  };
}

/** Starts an SMTP server on loopback that keeps mail in memory and delivers none. */
export async function startInbox(): Promise<Inbox> {
  const mails: InboxMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      parseMail(stream).then(mail => {
        mails.unshift(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listMails: email => mails.filter(({ to }) => !email || to === email.toLowerCase()),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
