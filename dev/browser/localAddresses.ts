import { rangeReply } from '../../app/src/core/media/rangeReply';
import type { ByteSource } from '../../app/src/core/ports/ByteSource';

export interface Served {
  source: ByteSource;
  contentType: string;
}

/** Rejects when there is nothing at that address. */
type Lookup = (url: string) => Promise<Served>;

/** Takes the place of a phone's `file://` and 127.0.0.1. No request for it leaves the browser. */
export const LOCAL_ROOT = `${location.origin}/phone/`;

/** Answers the requests that the service worker hands back. Resolves once they will be. */
export async function serveLocalAddresses(lookup: Lookup): Promise<void> {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = ({ data, ports: [port] }: MessageEvent<Forwarded>) => {
    lookup(data.url).then(
      (served) => {
        const reply = replyTo(served, data.range);
        port?.postMessage(reply, [reply.body]);
      },
      () => port?.postMessage({ status: 404 }),
    );
  };
  if (serviceWorker.controller) return;
  const claimed = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
  await serviceWorker.register('/serviceWorker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await claimed;
}

interface Forwarded {
  url: string;
  range: string | null;
}

function replyTo({ source, contentType }: Served, range: string | null) {
  const { status, headers, nextPiece } = rangeReply(source, contentType, range);
  const body = new ReadableStream<Uint8Array>(
    {
      async pull(stream) {
        const piece = await nextPiece();
        if (piece) stream.enqueue(piece.slice());
        else stream.close();
      },
    },
    { highWaterMark: 0 },
  );
  return { status, headers, body };
}
