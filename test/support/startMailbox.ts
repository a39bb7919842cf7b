import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. It refuses any address that starts with "bounce". */
export async function startMailbox() {
  const inboxes = new Map<string, string[]>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const mail = await text(stream);
      for (const { address } of envelope.rcptTo)
        inboxes.set(address, [...(inboxes.get(address) ?? []), mail]);
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inboxes,
    lastCode: (email: string) => /Your code is (\d{8})/.exec(inboxes.get(email)!.at(-1)!)?.[1],
    stop: () => void smtp.close(),
  };
}
