import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { runExpo } from '../../../dev/scripts/runExpo';

/** Builds the dev page for production, and serves it on a port of its own. */
export async function serveExport() {
  const expo = runExpo(['export', '--platform', 'web']);
  const [output, [code]] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (code !== 0) throw new Error(`The app does not bundle.\n${output}`);

  const folder = fileURLToPath(new URL('../../../dev/dist', import.meta.url));
  const server = createServer(sirv(folder, { maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close().closeAllConnections(),
  };
}
