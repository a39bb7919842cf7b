import { hex } from '@scure/base';
import { rangeReply } from '../../core/media/rangeReply';
import { MediaError } from '../../core/ports/MediaStore';
import type { Ports } from '../../core/ports/Ports';
import type { Streams } from '../../core/ports/Streams';
import { answerRequest } from './answerRequest';
import type { Tcp, TcpSocket } from './Tcp';

const HOST = '127.0.0.1';

/** One listener for each playback. Any app on the phone can reach it, so its path is a secret. */
export function loopbackStreams(
  tcp: Tcp,
  { crypto, presence }: Pick<Ports, 'crypto' | 'presence'>,
): Streams {
  return {
    async serve(source, contentType, signal) {
      const secretPath = `/${hex.encode(crypto.randomBytes(16))}`;
      const sockets = new Set<TcpSocket>();
      const server = tcp.createServer((socket) => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
        answerRequest(tcp, socket, (path, range) =>
          server.listening && path === secretPath ? rangeReply(source, contentType, range) : null,
        );
      });
      await new Promise<void>((resolve, reject) => {
        server.on('error', reject);
        server.listen({ host: HOST, port: 0 }, resolve);
      });

      function closeIfUnwanted() {
        if (!signal.aborted && presence.current() !== 'background') return;
        unsubscribe();
        signal.removeEventListener('abort', closeIfUnwanted);
        // A listener that failed has closed itself, and on Android closing twice crashes the app.
        if (server.listening) server.close();
        sockets.forEach((socket) => socket.destroy());
      }
      const unsubscribe = presence.subscribe(closeIfUnwanted);
      signal.addEventListener('abort', closeIfUnwanted);
      closeIfUnwanted();
      if (!server.listening) throw new MediaError('cancelled');

      const { port } = server.address() as { port: number };
      return `http://${HOST}:${port}${secretPath}`;
    },
  };
}
