import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../../dev/ports';

/** A real SMTP server that keeps what it is sent. */
export async function openMailbox() {
  const messages: { to: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        messages.push({ to: envelope.rcptTo[0].address, raw });
        done();
      });
    },
  });
  // A client that is killed midway resets its connection.
  smtp.on('error', () => {});
  const port = await listenOnLoopback(smtp.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    /** The code in the latest mail to an address. */
    codeFor: (address: string) =>
      /^\d{6,}(?=\r?$)/m.exec(messages.findLast(({ to }) => to === address)?.raw ?? '')?.[0] ?? '',
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
