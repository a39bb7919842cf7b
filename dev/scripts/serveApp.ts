import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { runExpo } from './runExpo';

const PORT = 8081;
const ADDRESS = `http://localhost:${PORT}`;

export async function requireFreeAppPort(): Promise<void> {
  const probe = createServer().listen(PORT, '127.0.0.1');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

/** Serves the dev page until Ctrl-C. With no server's address, the page uses the local AuthService. */
export async function serveApp(serverAddress = ''): Promise<void> {
  console.log('Bundling the app. The first time takes about a minute.');
  const expo = runExpo(['start', '--localhost', '--port', String(PORT)], {
    EXPO_PUBLIC_DEV_SERVER: serverAddress,
    // One bundle, as on a phone, so that nothing is left to fetch once the browser goes offline.
    EXPO_NO_METRO_LAZY: '1',
  });
  const running = new AbortController();
  const exited = once(expo, 'exit').then(() => running.abort());
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());

  // Expo announces the address before there is anything to see, so it is heard only from then on.
  expo.stdout.resume();
  while (!running.signal.aborted && !(await bundled())) await sleep(250);
  if (!running.signal.aborted) console.log(`\nThe app is at ${ADDRESS}\nCtrl-C stops it.\n`);
  expo.stdout.pipe(process.stdout);

  await exited;
  process.exitCode = expo.exitCode ?? 0;
}

/** Asks for what a browser will, so that the first visit is quick. False until Expo listens. */
async function bundled() {
  const get = async (path: string) => (await fetch(`http://127.0.0.1:${PORT}${path}`)).text();
  try {
    await get(/<script src="(.+?)"/.exec(await get('/'))?.[1] ?? '/');
    return true;
  } catch {
    return false;
  }
}
