import { startDevServer } from './devServer';
import { explainFailure } from './explainFailure';
import { requireFreeAppPort, serveApp } from './serveApp';

await requireFreeAppPort().catch(explainFailure);
const server = await startDevServer({ host: process.env.HOST, port: process.env.PORT }).catch(
  explainFailure,
);
await serveApp(server.url);
await server.stop();
