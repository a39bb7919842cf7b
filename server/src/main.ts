import { readSettings } from './settings';
import { startServer } from './startServer';

const stopRequested = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);

/** An unresponsive database, storage or mail server must not block the exit. Jobs run again later. */
function scheduleForcedExit(delaySeconds: number) {
  setTimeout(() => process.exit(0), delaySeconds * 1000).unref();
}

try {
  const settings = readSettings(process.env);
  void stopRequested.then(() => scheduleForcedExit(settings.stopSeconds + 1));
  const server = await startServer(settings);
  await stopRequested;
  await server.stop();
} catch (error) {
  console.error(`The server cannot run. ${(error as Error).message}`);
  process.exit(1);
}
