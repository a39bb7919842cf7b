import type { RangeReply } from '../../core/media/rangeReply';
import type { Tcp, TcpSocket } from './Tcp';

const MAX_REQUEST_CHARS = 8192;
const REASONS = { 200: 'OK', 206: 'Partial Content', 416: 'Range Not Satisfiable' };

/** Null hangs up without a word. */
type Route = (path: string, range: string | undefined) => RangeReply | null;

/** Just enough HTTP for a video player: one GET or HEAD on each connection. */
export function answerRequest(tcp: Tcp, socket: TcpSocket, route: Route): void {
  const hangUp = () => void socket.destroy();
  socket.on('error', hangUp);
  // On Android, writing after the player has left crashes the app, yet `destroyed` stays false.
  socket.on('end', hangUp);

  /** Resolves once the system has taken the text, so a slow player slows the download. */
  const send = (text: string, encoding: 'ascii' | 'base64') =>
    new Promise<void>((resolve) => {
      if (socket.destroyed) throw new Error('The player has left.');
      socket.write(text, encoding, resolve);
    });

  async function answer(request: string) {
    const [, method, path] = /^(GET|HEAD) (\S+) HTTP\/1\.[01]\r\n/.exec(request) ?? [];
    const reply = path ? route(path, /^range: *(\S+)/im.exec(request)?.[1]) : null;
    if (!reply) return hangUp();

    await send(headOf(reply), 'ascii');
    while (method === 'GET' && !socket.destroyed) {
      const piece = await reply.nextPiece();
      if (!piece) break;
      await send(tcp.encodeBase64(piece), 'base64');
    }
    socket.end();
  }

  readRequest(socket).then(answer).catch(hangUp);
}

function readRequest(socket: TcpSocket): Promise<string> {
  let request = '';
  return new Promise((resolve) =>
    socket.on('data', (data) => {
      request += data.toString();
      if (request.length > MAX_REQUEST_CHARS) socket.destroy();
      else if (request.includes('\r\n\r\n')) resolve(request);
    }),
  );
}

const headOf = ({ status, headers }: RangeReply) =>
  [
    `HTTP/1.1 ${status} ${REASONS[status]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    'Connection: close',
    '\r\n',
  ].join('\r\n');
