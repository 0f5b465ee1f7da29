import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { loopbackHost } from './ports';
import { waitUntil } from './waitUntil';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  /** The sign-in code, if the message holds one. */
  code?: string;
  receivedAt: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: readonly InboxMessage[];
  /** Runs `requestCode` and returns the code that then arrives for `email`. */
  receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
  clear(): void;
  stop(): Promise<void>;
}

/** Starts an SMTP server that keeps all mail in memory. `port` 0 picks a free port. */
export async function startInbox(port = 0): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        const receivedAt = new Date().toISOString();
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({ recipient: address, subject, text, code, receivedAt });
        }
        callback();
      }, callback);
    },
  });
  server.listen(port, loopbackHost);
  await once(server.server, 'listening');
  // A sender that is stopped in mid-session resets its connection, which must not end this process.
  server.on('error', error => console.warn(`SMTP inbox: ${error.message}`));

  function listCodes(email: string): string[] {
    return messages.flatMap(({ recipient, code }) => (recipient === email && code ? [code] : []));
  }

  return {
    smtpUrl: `smtp://${loopbackHost}:${(server.server.address() as AddressInfo).port}`,
    messages,
    async receiveCode(email, requestCode): Promise<string> {
      const previousCount = listCodes(email).length;
      await requestCode();
      await waitUntil(`a code for ${email}`, () => listCodes(email).length > previousCount);
      return listCodes(email)[0]!;
    },
    clear(): void {
      messages.length = 0;
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
