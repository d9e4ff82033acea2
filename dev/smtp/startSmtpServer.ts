import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /sign-in code is (\d{6})/;

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | undefined;
}

export interface Mailbox {
  /** Removes and returns the oldest mail to `recipient` that holds no code, waiting if needed. */
  waitForMail(recipient: string): Promise<ReceivedMail>;
  /** Removes and returns the oldest sign-in code sent to `recipient`, waiting if needed. */
  waitForSignInCode(recipient: string): Promise<string>;
}

export interface LocalSmtpServer {
  port: number;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It delivers nothing. */
export async function startSmtpServer(
  onMail?: (mail: ReceivedMail) => void,
): Promise<LocalSmtpServer> {
  const unreadMail = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const signInCode = SIGN_IN_CODE_PATTERN.exec(text)?.[1];
        for (const { address } of session.envelope.rcptTo) {
          const mail = { recipient: address, subject, text, signInCode };
          unreadMail.add(mail);
          onMail?.(mail);
        }
        arrivals.emit('mail');
        callback();
      }, callback);
    },
  });
  // A killed API server resets its connections, which would otherwise end this process.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  async function takeFromMail<Value>(
    recipient: string,
    selectValue: (mail: ReceivedMail) => Value | undefined,
  ): Promise<Value> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      for (const mail of unreadMail) {
        const value = mail.recipient === recipient ? selectValue(mail) : undefined;
        if (value !== undefined) {
          unreadMail.delete(mail);
          return value;
        }
      }
      await once(arrivals, 'mail', { signal }).catch((cause: unknown) => {
        throw new Error(`No mail to ${recipient} arrived within ${MAIL_TIMEOUT_MS} ms`, { cause });
      });
    }
  }

  return {
    port: (listener.address() as AddressInfo).port,
    mailbox: {
      waitForMail: (recipient) =>
        takeFromMail(recipient, (mail) => (mail.signInCode ? undefined : mail)),
      waitForSignInCode: (recipient) => takeFromMail(recipient, (mail) => mail.signInCode),
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
