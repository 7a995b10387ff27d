import { APP_NAME, dotted } from '@pizza/core/words';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

// A stalled mail server must fail well inside the ten seconds that the app waits.
const TIMEOUT_MS = 4_000;

interface SmtpFailure {
  code?: string;
  responseCode?: number;
}

/** A mail server's own words can quote the recipient or the message, so only its codes go on. */
function withoutQuotes({ code, responseCode }: SmtpFailure): never {
  throw new Error(`The mail server failed: ${dotted(code, responseCode?.toString())}`);
}

export function smtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `${APP_NAME} <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch(withoutQuotes);
    },
  };
}
