import { readSettings } from './settings';
import { startServer } from './startServer';

const stopRequested = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);

try {
  const server = await startServer(readSettings(process.env));
  await stopRequested;
  await server.stop();
} catch (error) {
  console.error(`The server cannot run. ${(error as Error).message}`);
  process.exit(1);
}
